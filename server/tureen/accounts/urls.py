from django.urls import path

from tureen.accounts.business.views import BankDetailsViewSet, BusinessSettingsViewSet, RegionOptionViewSet
from tureen.accounts.sign_in.views import SignInViewSet
from tureen.accounts.team.views import TeamMemberViewSet
from tureen.accounts.views import AccountViewSet, DeviceSessionViewSet
from tureen.core.api.routers import create_router

router = create_router()
router.register("auth", SignInViewSet, basename="auth")
router.register("devices", DeviceSessionViewSet)
router.register("team-members", TeamMemberViewSet)

urlpatterns = [
    *router.urls,
    path("auth/logout", AccountViewSet.as_view({"post": "sign_out"})),
    path("account", AccountViewSet.as_view({"get": "get_account", "patch": "update_account"})),
    path("business", BusinessSettingsViewSet.as_view({"get": "get_business", "patch": "update_business"})),
    path(
        "business/bank-details", BankDetailsViewSet.as_view({"get": "get_bank_details", "patch": "update_bank_details"})
    ),
    path("business/tax-proposal", BusinessSettingsViewSet.as_view({"get": "get_tax_proposal"})),
    path("countries", RegionOptionViewSet.as_view({"get": "list_countries"})),
    path("currencies", RegionOptionViewSet.as_view({"get": "list_currencies"})),
    path("time-zones", RegionOptionViewSet.as_view({"get": "list_time_zones"})),
]
