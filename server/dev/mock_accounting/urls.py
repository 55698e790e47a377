from django.urls import path, re_path

from dev.mock_accounting import quickbooks, views, xero

PROVIDER_PATTERN = "^(?P<provider>quickbooks|xero)"

urlpatterns = [
    path("companies", views.list_companies),
    re_path(f"{PROVIDER_PATTERN}/authorize$", views.handle_consent),
    re_path(f"{PROVIDER_PATTERN}/token$", views.issue_tokens),
    re_path(f"{PROVIDER_PATTERN}/revoke$", views.revoke_grant),
    path("quickbooks/v3/company/<int:realm_id>/<path:path>", quickbooks.handle_request),
    path("xero/connections", xero.list_connections),
    path("xero/api.xro/2.0/<path:path>", xero.handle_request),
]
