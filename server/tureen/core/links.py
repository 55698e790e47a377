from django.conf import settings
from django.urls import reverse


def build_public_url(view_name: str, *args: object) -> str:
    """Return the absolute URL of the route `view_name`, for emails, PDFs and API responses."""
    return settings.PUBLIC_URL + reverse(view_name, args=args)
