from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES, Role
from tureen.core.api.downloads import build_download_response
from tureen.media.models import MediaFile
from tureen.media.serializers import MediaFileSerializer, MediaUploadSerializer
from tureen.media.services import create_media_file
from tureen.media.uploads import UploadParser

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


class MediaViewSet(BusinessViewSet[MediaFile]):
    queryset = MediaFile.objects.all()
    parser_classes = [UploadParser]
    allowed_roles_by_action = {"upload_media": MANAGEMENT_ROLES, "download_media": STAFF_ROLES}

    @extend_schema(request=MediaUploadSerializer, responses={201: MediaFileSerializer})
    def upload_media(self, request: Request) -> Response:
        data = self.validate_body(MediaUploadSerializer)
        media_file = create_media_file(business=self.business, purpose=data["purpose"], content=data["file"].read())
        return self.build_response(MediaFileSerializer, media_file, status_code=status.HTTP_201_CREATED)

    @extend_schema(responses={(200, "*/*"): OpenApiTypes.BINARY})
    def download_media(self, request: Request, pk: UUID) -> HttpResponse:
        media_files = self.get_queryset()
        if self.user.role == Role.CREW:  # An attachment can contain prices.
            media_files = media_files.exclude(purpose=MediaFile.Purpose.ATTACHMENT)
        media_file = media_files.get(id=pk)
        file_name = str(media_file.file.name).rpartition("/")[2]
        return build_download_response(
            media_file.read_content(), file_name=file_name, content_type=media_file.content_type
        )


@require_safe
@cache_control(public=True, max_age=ONE_YEAR_SECONDS, immutable=True)
def serve_public_media(request: HttpRequest, media_id: UUID) -> HttpResponse:
    media_file = get_object_or_404(MediaFile, id=media_id, purpose__in=MediaFile.PUBLIC_PURPOSES)
    return HttpResponse(media_file.read_content(), content_type=media_file.content_type)
