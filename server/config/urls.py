from django.urls import include, path

API_APPS = [
    "accounts",
    "media",
    "notifications",
    "library",
    "crm",
    "events",
    "guests",
    "staffing",
    "documents",
    "billing",
    "kitchen",
    "inventory",
    "profit",
    "workflows",
    "orders",
    "accounting",
    "imports",
    "operations",
]
PAGE_APPS = ["accounts", "media", "orders", "client_portal", "workflows", "accounting", "operations"]

urlpatterns = [
    *(path("api/v1/", include(f"tureen.{app}.urls")) for app in API_APPS),
    *(path("", include(f"tureen.{app}.page_urls")) for app in PAGE_APPS),
]

handler400 = "tureen.core.error_pages.render_bad_request"
handler404 = "tureen.core.error_pages.render_not_found"
handler500 = "tureen.core.error_pages.render_server_error"
