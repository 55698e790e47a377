from typing import Any
from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from tureen.library.models import Package
from tureen.library.packages.selectors import get_package_courses, get_package_detail, get_package_summaries
from tureen.library.packages.serializers import (
    PackageCostInputSerializer,
    PackageCostPreviewSerializer,
    PackageInputSerializer,
    PackageSerializer,
    PackageSummarySerializer,
)
from tureen.library.packages.services import duplicate_package, save_package
from tureen.library.views import LibraryItemViewSet


class PackageViewSet(LibraryItemViewSet[Package]):
    queryset = Package.objects.select_related("photo")
    serializer_class: type[BaseSerializer[Any]] = PackageSummarySerializer
    ordering = ("created_at",)
    filterset_fields = ["published", "is_archived"]
    search_fields = ["name", "description"]

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        page = self.paginate_queryset(self.filter_queryset(self.get_queryset().defer("business", "description")))
        return self.get_paginated_response(self.get_serializer(get_package_summaries(page or []), many=True).data)

    @extend_schema(responses=PackageSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_package_response(self.get_object())

    @extend_schema(request=PackageInputSerializer, responses={201: PackageSerializer})
    def create(self, request: Request) -> Response:
        package = save_package(package=Package(business=self.business), **self.validate_body(PackageInputSerializer))
        return self.build_package_response(package, status.HTTP_201_CREATED)

    @extend_schema(request=PackageInputSerializer, responses=PackageSerializer)
    @transaction.atomic
    def partial_update(self, request: Request, pk: UUID) -> Response:
        package = save_package(package=self.get_object(), **self.validate_body(PackageInputSerializer, partial=True))
        return self.build_package_response(package)

    @extend_schema(request=None, responses={201: PackageSerializer})
    @action(detail=True, methods=["post"], url_path="duplicate")
    def duplicate_package(self, request: Request, pk: UUID) -> Response:
        return self.build_package_response(duplicate_package(package=self.get_object()), status.HTTP_201_CREATED)

    @extend_schema(request=PackageCostInputSerializer, responses=PackageCostPreviewSerializer)
    @action(detail=False, methods=["post"], url_path="cost-preview")
    def preview_package_cost(self, request: Request) -> Response:
        fields = self.validate_body(PackageCostInputSerializer)
        courses = fields.pop("courses")
        return self.build_response(PackageCostPreviewSerializer, get_package_detail(Package(**fields), courses))

    def build_package_response(self, package: Package, status_code: int = status.HTTP_200_OK) -> Response:
        detail = get_package_detail(package, get_package_courses(package))
        return self.build_response(PackageSerializer, detail, status_code=status_code)
