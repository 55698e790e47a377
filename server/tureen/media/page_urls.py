from django.urls import path

from tureen.media.views import serve_public_media

urlpatterns = [path("media/<uuid:media_id>", serve_public_media, name="public_media")]
