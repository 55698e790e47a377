from decimal import Decimal
from typing import Any

from django.utils.translation import gettext_lazy
from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.core.money import ZERO
from tureen.library.allergens import Allergen
from tureen.library.ingredients.serializers import IngredientSerializer
from tureen.library.models import Ingredient, Recipe, Station
from tureen.library.recipes.selectors import CostedRecipe, IncompleteReason, IngredientLine
from tureen.library.serializers import ChildRowSerializer, DishFoodCostSerializer, resolve_item_ids
from tureen.library.units import Unit
from tureen.media.models import MediaFile
from tureen.media.serializers import MediaFileSerializer

MAX_LINE_COUNT = 200
MAX_LINE_QUANTITY = Decimal(100_000)
NO_YIELD_MESSAGE = gettext_lazy("Enter how many portions this makes.")
LINE_LIST_OPTIONS: dict[str, Any] = {
    "many": True,
    "max_length": MAX_LINE_COUNT,
    "error_messages": {"max_length": gettext_lazy("A recipe can have at most {max_length} ingredients.")},
}


class RecipeLineInputSerializer(ChildRowSerializer):
    ingredient_id = serializers.UUIDField()
    qty = QuantityField(10, min_value=Decimal("0.001"), max_value=MAX_LINE_QUANTITY)
    unit = serializers.ChoiceField(Unit.choices)


class RecipeLineDraftSerializer(RecipeLineInputSerializer):
    qty = QuantityField(10, min_value=ZERO, max_value=MAX_LINE_QUANTITY, help_text="Zero until it is entered.")


class RecipeCostInputSerializer(BusinessModelSerializer[Recipe]):
    lines: RecipeLineInputSerializer = RecipeLineDraftSerializer(**LINE_LIST_OPTIONS)

    class Meta:
        model = Recipe
        fields = ["yield_portions", "sell_price", "lines"]
        extra_kwargs = {"yield_portions": {"error_messages": {"null": NO_YIELD_MESSAGE, "min_value": NO_YIELD_MESSAGE}}}

    def validate_lines(self, lines: list[dict[str, Any]]) -> list[IngredientLine]:
        ingredients = resolve_item_ids(
            Ingredient.objects.filter(business=self.context["business"]), (line["ingredient_id"] for line in lines)
        )
        return [IngredientLine(line["qty"], line["unit"], ingredients[line["ingredient_id"]]) for line in lines]


class RecipeInputSerializer(RecipeCostInputSerializer):
    lines = RecipeLineInputSerializer(required=False, **LINE_LIST_OPTIONS)
    photo_id = BusinessRelatedField[MediaFile](
        source="photo",
        queryset=MediaFile.objects.filter(purpose=MediaFile.Purpose.RECIPE_PHOTO),
        allow_null=True,
        required=False,
    )

    class Meta(RecipeCostInputSerializer.Meta):
        fields = [
            "name",
            *RecipeCostInputSerializer.Meta.fields,
            "station",
            "active_minutes",
            "lead_hours",
            "overnight",
            "method",
            "source_url",
            "photo_id",
            "is_archived",
        ]


class CostedLineSerializer(RowSerializer[IngredientLine]):
    ingredient = IngredientSerializer()
    qty = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)
    cost = MoneyField(allow_null=True)
    incomplete_reason = serializers.ChoiceField(IncompleteReason.choices, allow_null=True)


class RecipeFiguresSerializer(RowSerializer[CostedRecipe]):
    cost_per_portion = MoneyField(source="costing.known_cost_per_portion", help_text="Of the lines that have a cost.")
    is_cost_complete = serializers.BooleanField(source="costing.is_cost_complete")
    food_cost = DishFoodCostSerializer(allow_null=True)
    allergens = serializers.ListField(source="costing.allergens", child=serializers.ChoiceField(Allergen.choices))
    allergens_verified = serializers.BooleanField(source="costing.allergens_verified")


class RecipeCostSerializer(RecipeFiguresSerializer):
    lines = CostedLineSerializer(many=True)


class RecipeSummarySerializer(RecipeFiguresSerializer):
    id = serializers.UUIDField(source="recipe.id")
    name = serializers.CharField(source="recipe.name")
    station = serializers.ChoiceField(Station.choices, source="recipe.station")
    sell_price = MoneyField(source="recipe.sell_price")
    overnight = serializers.BooleanField(source="recipe.overnight")
    is_archived = serializers.BooleanField(source="recipe.is_archived")


class RecipeSerializer(RecipeSummarySerializer, RecipeCostSerializer):
    yield_portions = serializers.IntegerField(source="recipe.yield_portions")
    active_minutes = serializers.IntegerField(source="recipe.active_minutes")
    lead_hours = serializers.IntegerField(source="recipe.lead_hours")
    method = serializers.CharField(source="recipe.method")
    source_url = serializers.CharField(source="recipe.source_url")
    photo = MediaFileSerializer(source="recipe.photo", allow_null=True)
