from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.core.api.downloads import build_download_response
from tureen.core.csv_export import CSV_CONTENT_TYPE
from tureen.core.languages import get_active_language
from tureen.imports.api import ImportViewSet
from tureen.imports.price_lists.export import export_price_list
from tureen.imports.price_lists.selectors import review_price_list
from tureen.imports.price_lists.serializers import (
    PriceListApplySerializer,
    PriceListCountsSerializer,
    PriceListFileSerializer,
    PriceListOptionsSerializer,
    PriceListReviewSerializer,
)
from tureen.imports.price_lists.services import apply_price_list
from tureen.library.models import Ingredient
from tureen.media.uploads import UploadParser


class PriceListViewSet(ImportViewSet[Ingredient]):
    queryset = Ingredient.objects.all()
    parser_classes = [UploadParser]

    @extend_schema(
        request=PriceListFileSerializer, parameters=[PriceListOptionsSerializer], responses=PriceListReviewSerializer
    )
    @action(detail=False, methods=["post"], url_path="review")
    def review_price_list(self, request: Request) -> Response:
        review = review_price_list(
            business=self.business,
            content=self.validate_body(PriceListFileSerializer)["file"].read(),
            options=self.validate_query(PriceListOptionsSerializer),
        )
        return self.build_response(PriceListReviewSerializer, review)

    @extend_schema(
        request=PriceListFileSerializer,
        parameters=[PriceListOptionsSerializer, PriceListApplySerializer],
        responses=PriceListCountsSerializer,
    )
    @action(detail=False, methods=["post"], url_path="apply")
    def apply_price_list(self, request: Request) -> Response:
        counts = apply_price_list(
            business=self.business,
            content=self.validate_body(PriceListFileSerializer)["file"].read(),
            options=self.validate_query(PriceListOptionsSerializer),
            skips_rejected=self.validate_query(PriceListApplySerializer)["skip_rejected"],
        )
        return self.build_response(PriceListCountsSerializer, counts)

    @extend_schema(responses={(200, CSV_CONTENT_TYPE): OpenApiTypes.BINARY})
    @action(detail=False, url_path="export")
    def export_price_list(self, request: Request) -> HttpResponse:
        content = export_price_list(business=self.business, language=get_active_language())
        return build_download_response(content, file_name="price-book.csv", content_type=CSV_CONTENT_TYPE)
