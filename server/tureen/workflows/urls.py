from django.urls import include, path

urlpatterns = [
    path("", include("tureen.workflows.clients.urls")),
    path("", include("tureen.workflows.events.urls")),
    path("", include("tureen.workflows.recipes.urls")),
    path("", include("tureen.workflows.rsvp.urls")),
]
