from django.urls import path

from tureen.billing.invoices.views import InvoiceViewSet
from tureen.billing.payments.views import EventPaymentViewSet, PaymentViewSet
from tureen.billing.tax_summary.views import TaxSummaryViewSet
from tureen.billing.views import EventBillingViewSet
from tureen.core.api.routers import create_router

router = create_router()
router.register("events", EventBillingViewSet, basename="event-billing")
router.register("events", EventPaymentViewSet, basename="event-payments")
router.register("invoices", InvoiceViewSet)
router.register("payments", PaymentViewSet)

urlpatterns = [
    *router.urls,
    path("tax-summary", TaxSummaryViewSet.as_view({"get": "get_tax_summary"})),
    path("tax-summary/csv", TaxSummaryViewSet.as_view({"get": "download_tax_summary"})),
]
