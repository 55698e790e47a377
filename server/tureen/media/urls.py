from django.urls import path

from tureen.media.views import MediaViewSet

urlpatterns = [
    path("media", MediaViewSet.as_view({"post": "upload_media"})),
    path("media/<uuid:pk>", MediaViewSet.as_view({"get": "download_media"}), name="private_media"),
]
