from django.urls import include, path

from config import urls

urlpatterns = [path("mock-accounting/", include("dev.mock_accounting.urls")), *urls.urlpatterns]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
