import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from tureen.media.models import MediaFile
from tureen.media.tests.factories import MediaFileFactory
from tureen.media.tests.images import encode_image
from tureen.media.uploads import MAX_UPLOAD_BYTES


def post_upload(api, content, purpose="recipe_photo"):
    body = {"file": SimpleUploadedFile("upload.jpg", content), "purpose": purpose}
    return api.post("/api/v1/media", body, format="multipart")


def open_stored_image():
    return Image.open(io.BytesIO(MediaFile.objects.get().read_content()))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_photo_is_stored_as_webp(owner_api, image_format):
    post_upload(owner_api, encode_image(image_format))
    image = open_stored_image()
    assert (image.format, image.size) == ("WEBP", (80, 40))


@pytest.mark.parametrize(("purpose", "expected_size"), [("logo", (384, 192)), ("package_photo", (1280, 640))])
def test_large_image_is_scaled_down(owner_api, purpose, expected_size):
    post_upload(owner_api, encode_image("JPEG", (3000, 1500)), purpose)
    assert open_stored_image().size == expected_size


@pytest.mark.parametrize("purpose", ["logo", "package_photo"])
def test_exif_location_is_removed(owner_api, purpose):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    post_upload(owner_api, encode_image("JPEG", exif=exif), purpose)
    assert dict(open_stored_image().getexif()) == {}


def test_logo_is_stored_as_a_palette_png(owner_api):
    post_upload(owner_api, encode_image("JPEG"), "logo")
    image = open_stored_image()
    assert (image.format, image.mode) == ("PNG", "P")


def test_file_at_the_size_limit_is_accepted(owner_api):
    assert post_upload(owner_api, b"%PDF-".ljust(MAX_UPLOAD_BYTES), "attachment").status_code == 201


def test_file_past_the_size_limit_is_refused_with_the_limit(owner_api):
    response = post_upload(owner_api, bytes(16 * 1024 * 1024))
    assert response.status_code == 413
    assert "15 MB" in response.json()["message"]


def test_image_past_the_pixel_limit_is_refused_with_the_limit(owner_api):
    response = post_upload(owner_api, encode_image("PNG", (10_000, 5001), mode="1"))
    assert response.status_code == 413
    assert "50 megapixels" in response.json()["message"]


@pytest.mark.parametrize(
    ("content", "purpose"),
    [
        pytest.param(b"<svg></svg>", "logo", id="svg"),
        pytest.param(encode_image("GIF"), "logo", id="gif"),
        pytest.param(encode_image("JPEG")[:-30], "logo", id="truncated"),
        pytest.param(b"<html></html>", "attachment", id="html"),
    ],
)
def test_unsupported_content_is_refused(owner_api, content, purpose):
    assert post_upload(owner_api, content, purpose).json()["code"] == "unsupported_file"


@pytest.mark.parametrize(
    ("purpose", "expected_status"), [("logo", 200), ("package_photo", 200), ("recipe_photo", 404), ("attachment", 404)]
)
def test_public_route_serves_order_page_images_only(db, client, purpose, expected_status):
    assert client.get(f"/media/{MediaFileFactory(purpose=purpose).id}").status_code == expected_status


def test_recipe_photo_download_is_not_publicly_cached(business, crew_api):
    photo = MediaFileFactory(business=business)
    response = crew_api.get(photo.url, headers={"Accept": "image/*"})
    assert (response.content, response["Cache-Control"]) == (photo.read_content(), "no-store")


def test_recipe_photo_download_needs_a_token(business, anonymous_api):
    assert anonymous_api.get(MediaFileFactory(business=business).url).status_code == 401


def test_crew_cannot_download_an_attachment(business, crew_api):
    assert crew_api.get(MediaFileFactory(business=business, purpose="attachment").url).status_code == 404
