from tureen.accounting.connections.views import ConnectionViewSet
from tureen.accounting.sync.views import InvoiceSyncViewSet, SyncViewSet
from tureen.core.api.routers import create_router

router = create_router()
router.register("accounting", ConnectionViewSet)
router.register("accounting/syncs", SyncViewSet)
router.register("invoices", InvoiceSyncViewSet, basename="invoice-syncs")

urlpatterns = router.urls
