from django.urls import include, path

urlpatterns = [
    path("", include("tureen.workflows.events.urls")),
]
