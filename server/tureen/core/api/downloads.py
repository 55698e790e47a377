from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes

from tureen.core.files import PDF_CONTENT_TYPE

PDF_RESPONSES = {(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY}


def build_download_response(
    content: bytes, *, file_name: str, content_type: str, is_inline: bool = False
) -> HttpResponse:
    """Return `content` as a file. Declare it as `responses={(200, content_type): OpenApiTypes.BINARY}`."""
    response = HttpResponse(content, content_type=content_type)
    response["Content-Disposition"] = str(content_disposition_header(as_attachment=not is_inline, filename=file_name))
    return response


def build_pdf_response(content: bytes, *, file_name: str, is_inline: bool = False) -> HttpResponse:
    return build_download_response(content, file_name=file_name, content_type=PDF_CONTENT_TYPE, is_inline=is_inline)
