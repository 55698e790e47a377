from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _
from rest_framework import serializers

from tureen.core.api.fields import QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.library.food_cost import FoodCost, FoodCostLevel
from tureen.library.items import ItemT
from tureen.library.summary import LibrarySummary


def resolve_item_ids(queryset: QuerySet[ItemT], ids: Iterable[UUID]) -> dict[UUID, ItemT]:
    """Return the rows of `queryset` by ID, in one query. Raise ValidationError if any of `ids` is not among them."""
    unique_ids = set(ids)
    items_by_id = queryset.in_bulk(unique_ids)
    if len(items_by_id) != len(unique_ids):
        raise serializers.ValidationError(_("Something in this list is no longer in your library. Remove it."))
    return items_by_id


class ChildRowSerializer(serializers.Serializer[Any]):
    """A row of a list that is replaced whole. DRF skips the required check of nested fields in a PATCH."""

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if missing_names := [name for name, field in self.fields.items() if field.required and name not in attrs]:
            raise serializers.ValidationError(dict.fromkeys(missing_names, self.error_messages["required"]))
        return attrs


class DishFoodCostSerializer(RowSerializer[FoodCost]):
    percent = QuantityField()
    level = serializers.ChoiceField(FoodCostLevel.choices)


class LibrarySummarySerializer(serializers.Serializer[LibrarySummary]):
    ingredient_count = serializers.IntegerField()
    recipe_count = serializers.IntegerField()
    published_package_count = serializers.IntegerField()
    draft_package_count = serializers.IntegerField()
    suppliers = serializers.ListField(child=serializers.CharField())


class OrderLinkSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()
    qr_code = serializers.CharField(help_text="A PNG data URI.")
