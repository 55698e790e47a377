"""The base view and serializer of the API. They confine each request to the caller's business and role."""

from collections.abc import Iterable, Mapping, Set
from functools import partial
from typing import Any, ClassVar, TypeVar, cast

from django.db import models, transaction
from rest_framework import mixins, serializers, status
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from tureen.accounts.models import Business, BusinessOwnedModel, Role, User
from tureen.core import models as core_models
from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.api.idempotency import IDEMPOTENCY_HEADER, execute_once
from tureen.core.api.validation import get_validated_data

ModelT = TypeVar("ModelT", bound=models.Model)
RowT = TypeVar("RowT", bound=models.Model)


class BusinessViewSet(GenericViewSet[ModelT]):
    """Denies every role that is not listed, and returns 404 for the rows of another business."""

    allowed_roles: ClassVar[Set[Role]] = frozenset()
    allowed_roles_by_action: ClassVar[Mapping[str, Set[Role]]] = {}
    ordering: ClassVar[tuple[str, ...]] = ("-created_at",)
    lookup_value_converter = "uuid"

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def business(self) -> Business:
        return self.user.business

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if request.method == "POST" and self.action and IDEMPOTENCY_HEADER in request.headers:
            self.post = self.execute_action_once

    def execute_action_once(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        handler = partial(getattr(self, self.action), request, *args, **kwargs)
        return execute_once(request=request, user_id=self.user.id, handler=handler)

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # Image and file downloads send an Accept header that excludes JSON, the only renderer.
        return super().perform_content_negotiation(request, force=True)

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if self.user.role not in self.allowed_roles_by_action.get(self.action, self.allowed_roles):
            raise PermissionDenied

    def get_queryset(self) -> models.QuerySet[ModelT]:
        if getattr(self, "swagger_fake_view", False):  # Schema generation has no user.
            return super().get_queryset().none()
        return super().get_queryset().filter(business=self.business)

    def get_object(self) -> ModelT:
        row = super().get_object()
        self.attach_business([row])
        return row

    def attach_business(self, rows: Iterable[models.Model | None]) -> None:
        """Give `rows` of the caller's business its loaded instance, so that reading `business` needs no query."""
        for row in rows:
            if isinstance(row, BusinessOwnedModel):
                row.business = self.business

    def get_ordering(self) -> tuple[str, ...]:
        return self.ordering

    def get_serializer_context(self) -> dict[str, Any]:
        if getattr(self, "swagger_fake_view", False):
            return {}
        return {"business": self.business, "user": self.user}

    def validate_body(self, serializer_class: type[serializers.BaseSerializer[Any]], **kwargs: Any) -> Any:
        return get_validated_data(
            serializer_class(data=self.request.data, context=self.get_serializer_context(), **kwargs)
        )

    def validate_query(self, serializer_class: type[serializers.BaseSerializer[Any]]) -> Any:
        return get_validated_data(
            serializer_class(data=self.request.query_params, context=self.get_serializer_context())
        )

    def build_response(
        self,
        serializer_class: type[serializers.BaseSerializer[Any]],
        instance: object,
        *,
        many: bool = False,
        status_code: int = status.HTTP_200_OK,
    ) -> Response:
        return Response(serializer_class(instance, many=many, context=self.get_serializer_context()).data, status_code)

    def load_page(self, queryset: models.QuerySet[RowT]) -> list[RowT]:
        """Return the requested page of `queryset`, whose model may differ from the view's."""
        return self.paginate_queryset(cast(Any, queryset)) or []

    def build_page_response(self, serializer_class: type[serializers.BaseSerializer[Any]], rows: object) -> Response:
        """Serialize `rows`, which were built from the result of `load_page`, with the next cursor."""
        serializer = serializer_class(rows, many=True, context=self.get_serializer_context())
        return self.get_paginated_response(serializer.data)


@transaction.atomic(savepoint=False)
def save_to_current_row(serializer: Any) -> None:
    """Lock and reload the instance first, because `save` writes every column and would undo a concurrent change."""
    row = serializer.instance
    row.refresh_from_db(from_queryset=type(row).objects.select_for_update(no_key=True))
    serializer.save()


class PartialUpdateMixin:
    """Adds PATCH without PUT."""

    def perform_update(self, serializer: Any) -> None:
        save_to_current_row(serializer)

    def partial_update(self: Any, request: Request, *args: Any, **kwargs: Any) -> Response:
        return mixins.UpdateModelMixin.update(self, request, *args, partial=True, **kwargs)


class BusinessRelatedField(serializers.PrimaryKeyRelatedField[ModelT]):
    """An ID that must belong to the caller's business: `BusinessRelatedField(source="event", queryset=...)`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"pk_field": serializers.UUIDField(), **kwargs})

    def get_queryset(self) -> models.QuerySet[ModelT]:
        return cast(models.QuerySet[ModelT], super().get_queryset()).filter(business=self.context["business"])


class BusinessModelSerializer(serializers.ModelSerializer[ModelT]):
    """Formats decimals, scopes related IDs and creates rows in the caller's business."""

    serializer_related_field = BusinessRelatedField
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        core_models.MoneyField: MoneyField,
        models.DecimalField: QuantityField,
    }

    def create(self, validated_data: Any) -> ModelT:
        return super().create({**validated_data, "business": self.context["business"]})
