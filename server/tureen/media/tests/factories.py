import factory

from tureen.accounts.tests.factories import BusinessOwnedFactory
from tureen.media.models import MediaFile


class MediaFileFactory(BusinessOwnedFactory):
    class Meta:
        model = MediaFile

    purpose = MediaFile.Purpose.RECIPE_PHOTO
    content_type = "image/png"
    file = factory.django.ImageField(format="PNG", filename="photo.png")
