from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.library.allergens import ALLERGEN_CODES, Allergen, normalize_allergens
from tureen.library.ingredients.serializers import IngredientSerializer
from tureen.library.items import build_duplicate
from tureen.library.models import Ingredient
from tureen.library.views import LibraryItemViewSet


class IngredientFilter(filters.FilterSet):  # type: ignore[misc]
    allergen = filters.ChoiceFilter(choices=Allergen.choices, method="filter_allergen")
    has_price = filters.BooleanFilter("unit_cost", lookup_expr="isnull", exclude=True)

    class Meta:
        model = Ingredient
        fields = ["supplier", "allergens_verified", "is_archived"]

    def filter_allergen(self, queryset: QuerySet[Ingredient], name: str, value: str) -> QuerySet[Ingredient]:
        implying_codes = [code for code in ALLERGEN_CODES if value in normalize_allergens([code])]
        return queryset.filter(allergens__overlap=implying_codes)


class IngredientViewSet(mixins.CreateModelMixin, mixins.RetrieveModelMixin, LibraryItemViewSet[Ingredient]):
    queryset = Ingredient.objects.all()
    serializer_class = IngredientSerializer
    filterset_class = IngredientFilter
    search_fields = ["name", "supplier"]

    @extend_schema(request=None, responses={201: IngredientSerializer})
    @action(detail=True, methods=["post"], url_path="duplicate")
    def duplicate_ingredient(self, request: Request, pk: UUID) -> Response:
        duplicate = build_duplicate(self.get_object())
        duplicate.save()
        return self.build_response(IngredientSerializer, duplicate, status_code=status.HTTP_201_CREATED)
