from django.db import models

from tureen.accounts.models import BusinessOwnedModel
from tureen.core.files import read_stored_file
from tureen.core.links import build_public_url


class MediaFile(BusinessOwnedModel):
    """An immutable upload. Logos and package photos appear on the order page; the others need a bearer token."""

    class Purpose(models.TextChoices):
        LOGO = "logo"
        PACKAGE_PHOTO = "package_photo"
        RECIPE_PHOTO = "recipe_photo"
        ATTACHMENT = "attachment"

    PUBLIC_PURPOSES = (Purpose.LOGO, Purpose.PACKAGE_PHOTO)

    purpose = models.CharField(max_length=20, choices=Purpose)
    file = models.FileField(upload_to="uploads/")
    content_type = models.CharField(max_length=50)

    @property
    def url(self) -> str:
        return build_public_url("public_media" if self.purpose in self.PUBLIC_PURPOSES else "private_media", self.id)

    def read_content(self) -> bytes:
        return read_stored_file(self.file)
