from datetime import timedelta
from tempfile import TemporaryFile

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import OWNER_ROLES, Business
from tureen.core.local_time import get_local_today
from tureen.core.rate_limits import RateLimit, enforce_rate_limit
from tureen.operations.export.archive import write_archive

EXPORT_LIMIT = RateLimit("export_per_business", max_count=3, window=timedelta(minutes=10))


class DataExportViewSet(BusinessViewSet[Business]):
    allowed_roles = OWNER_ROLES

    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    @action(detail=False, url_path="export")
    def export_business_data(self, request: Request) -> FileResponse:
        enforce_rate_limit(EXPORT_LIMIT, str(self.business.id))
        archive_file = TemporaryFile()  # noqa: SIM115 FileResponse closes it, which deletes it.
        write_archive(business=self.business, output=archive_file)
        archive_file.seek(0)
        return FileResponse(
            archive_file,
            as_attachment=True,
            filename=f"tureen-{get_local_today(self.business.time_zone)}.zip",
            content_type="application/zip",
            headers={"Cache-Control": "no-store"},
        )
