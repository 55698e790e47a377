from django.urls import path

from tureen.operations.health import check_health

urlpatterns = [path("health", check_health)]
