from django.urls import path

from tureen.accounts.sign_in.views import SignInViewSet
from tureen.accounts.views import AccountViewSet
from tureen.core.api.routers import create_router

router = create_router()
router.register("auth", SignInViewSet, basename="auth")

urlpatterns = [
    *router.urls,
    path("auth/logout", AccountViewSet.as_view({"post": "sign_out"})),
    path("account", AccountViewSet.as_view({"get": "get_account", "patch": "update_account"})),
]
