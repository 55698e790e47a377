from typing import Any

from django.core.validators import URLValidator
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework import serializers

from tureen.core.api.fields import QuantityField
from tureen.imports.drafts import ReviewReason
from tureen.imports.recipes.matching import Match
from tureen.imports.recipes.review import RecipeReview, ReviewLine
from tureen.imports.recipes.services import ReviewedLine
from tureen.library.allergens import Allergen
from tureen.library.items import MAX_NAME_LENGTH
from tureen.library.models import Ingredient
from tureen.library.recipes.serializers import LINE_LIST_OPTIONS, RecipeInputSerializer, RecipeLineInputSerializer
from tureen.library.serializers import resolve_item_ids
from tureen.library.units import Unit

MAX_URL_LENGTH = 2000
MAX_TEXT_LENGTH = 20_000


class RecipeUrlSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(max_length=MAX_URL_LENGTH, validators=[URLValidator(schemes=["http", "https"])])


class RecipeTextSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class RecipePhotoSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()


class IngredientMatchSerializer(serializers.Serializer[Match]):
    id = serializers.UUIDField(source="entry.id")
    name = serializers.CharField(source="entry.name")
    is_exact = serializers.BooleanField()


class RecipeDraftLineSerializer(serializers.Serializer[ReviewLine]):
    original_text = serializers.CharField()
    qty = QuantityField(allow_null=True)
    unit = serializers.ChoiceField(Unit.choices, allow_null=True)
    name = serializers.CharField()
    suggested_allergens = serializers.ListField(child=serializers.ChoiceField(Allergen.choices))
    match = IngredientMatchSerializer(allow_null=True)
    review_reason = serializers.ChoiceField(ReviewReason.choices, allow_null=True)


class RecipeDraftSerializer(serializers.Serializer[RecipeReview]):
    name = serializers.CharField()
    yield_portions = serializers.IntegerField(allow_null=True)
    method = serializers.CharField()
    source_url = serializers.CharField()
    lines = RecipeDraftLineSerializer(many=True)


class ReviewedLineSerializer(RecipeLineInputSerializer):
    ingredient_id = serializers.UUIDField(allow_null=True, help_text="Null creates an ingredient called `name`.")
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)
    unit = serializers.ChoiceField(Unit.choices, error_messages={"null": gettext_lazy("Choose a unit.")})

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["ingredient_id"] is None and not attrs["name"]:
            raise serializers.ValidationError({"name": _("Name this ingredient, or choose one from your price book.")})
        return attrs


class ReviewedRecipeSerializer(RecipeInputSerializer):
    lines = ReviewedLineSerializer(**LINE_LIST_OPTIONS)

    class Meta(RecipeInputSerializer.Meta):
        fields = ["name", "yield_portions", "method", "source_url", "lines"]

    def validate_lines(self, lines: list[dict[str, Any]]) -> list[Any]:
        ingredients = resolve_item_ids(
            Ingredient.objects.filter(business=self.context["business"]),
            (line["ingredient_id"] for line in lines if line["ingredient_id"]),
        )
        return [
            ReviewedLine(line["qty"], line["unit"], ingredients.get(line["ingredient_id"]), line["name"])
            for line in lines
        ]
