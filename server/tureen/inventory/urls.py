from tureen.core.api.routers import create_router
from tureen.inventory.locations.views import LocationViewSet
from tureen.inventory.purchasing.views import PurchaseOrderViewSet
from tureen.inventory.shortfalls.views import OpenEventViewSet, ShortfallViewSet
from tureen.inventory.stock.views import StockItemViewSet, StockMovementViewSet, StockSummaryViewSet

router = create_router()
router.register("locations", LocationViewSet)
router.register("locations", ShortfallViewSet, basename="shortfall")
router.register("locations", StockSummaryViewSet, basename="stock-summary")
router.register("open-events", OpenEventViewSet, basename="open-event")
router.register("stock-items", StockItemViewSet)
router.register("stock-movements", StockMovementViewSet)
router.register("purchase-orders", PurchaseOrderViewSet)

urlpatterns = router.urls
