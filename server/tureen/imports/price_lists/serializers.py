from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.spreadsheets import MAX_COLUMNS
from tureen.imports.price_lists.changes import ChangeStatus, IngredientPrice, PriceChange
from tureen.imports.price_lists.columns import COLUMNS
from tureen.imports.price_lists.food_costs import DishOverTarget
from tureen.imports.price_lists.reading import MAX_CELL_LENGTH, PriceListOptions
from tureen.imports.price_lists.selectors import FileColumn, PriceListReview
from tureen.library.units import Unit


def create_column_field(column: str) -> serializers.IntegerField:
    return serializers.IntegerField(
        source=column, min_value=0, max_value=MAX_COLUMNS - 1, required=False, allow_null=True
    )


class PriceListFileSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()


class PriceListMappingSerializer(serializers.Serializer[Any]):
    """The index of each column in the file, counting from 0."""

    name_column = create_column_field("name")
    pack_price_column = create_column_field("pack_price")
    pack_size_column = create_column_field("pack_size")
    unit_column = create_column_field("unit")
    pack_count_column = create_column_field("pack_count")
    unit_cost_column = create_column_field("unit_cost")
    supplier_column = create_column_field("supplier")


class PriceListOptionsSerializer(PriceListMappingSerializer):
    decimal_separator = serializers.ChoiceField([".", ","], required=False)
    default_supplier = serializers.CharField(max_length=MAX_CELL_LENGTH, allow_blank=True, default="")
    skip_new = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> PriceListOptions:
        mapping = {column: attrs[column] for column in COLUMNS if attrs.get(column) is not None}
        if len(set(mapping.values())) < len(mapping):
            raise serializers.ValidationError(_("Choose each column only once."))
        return PriceListOptions(
            mapping, attrs.get("decimal_separator"), attrs["default_supplier"], not attrs["skip_new"]
        )


class PriceListApplySerializer(serializers.Serializer[Any]):
    skip_rejected = serializers.BooleanField(default=False, help_text="Otherwise one rejected row refuses the file.")


class PriceListColumnSerializer(serializers.Serializer[FileColumn]):
    heading = serializers.CharField()
    example = serializers.CharField()


class PriceListPriceSerializer(serializers.Serializer[IngredientPrice]):
    supplier = serializers.CharField()
    unit = serializers.ChoiceField(Unit.choices)
    unit_cost = QuantityField(decimal_places=6, allow_null=True)
    pack_size = QuantityField(allow_null=True)
    pack_price = MoneyField(allow_null=True)


class PriceListRowSerializer(serializers.Serializer[PriceChange]):
    row_number = serializers.IntegerField(source="quote.row_number")
    name = serializers.CharField(source="quote.name")
    status = serializers.ChoiceField(ChangeStatus.choices)
    before = PriceListPriceSerializer(allow_null=True)
    after = PriceListPriceSerializer(allow_null=True)
    error = serializers.CharField()


class PriceListCountsSerializer(serializers.Serializer[Any]):
    new = serializers.IntegerField()
    changed = serializers.IntegerField()
    unchanged = serializers.IntegerField()
    rejected = serializers.IntegerField()


class DishOverTargetSerializer(serializers.Serializer[DishOverTarget]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    previous_percent = QuantityField()
    percent = QuantityField()


class PriceListReviewSerializer(serializers.Serializer[PriceListReview]):
    columns = PriceListColumnSerializer(many=True)
    mapping = PriceListMappingSerializer()
    is_mapping_complete = serializers.BooleanField()
    counts = PriceListCountsSerializer()
    rows = PriceListRowSerializer(many=True, help_text="The first 500 new, changed and rejected rows.")
    dishes_over_target = DishOverTargetSerializer(many=True)
