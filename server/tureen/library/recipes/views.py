from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from tureen.library.models import Recipe
from tureen.library.recipes.selectors import build_recipe_detail, get_costed_recipes, get_recipe_lines
from tureen.library.recipes.serializers import (
    RecipeCostInputSerializer,
    RecipeCostSerializer,
    RecipeInputSerializer,
    RecipeSerializer,
    RecipeSummarySerializer,
)
from tureen.library.recipes.services import duplicate_recipe, save_recipe
from tureen.library.views import LibraryItemViewSet


class RecipeViewSet(LibraryItemViewSet[Recipe]):
    queryset = Recipe.objects.all()
    serializer_class: type[BaseSerializer[Any]] = RecipeSummarySerializer
    filterset_fields = ["station", "is_archived"]
    search_fields = ["name"]

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        page = self.paginate_queryset(self.filter_queryset(self.get_queryset().defer("method", "source_url")))
        return self.get_paginated_response(self.get_serializer(get_costed_recipes(page or []), many=True).data)

    @extend_schema(responses=RecipeSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_recipe_response(self.get_object())

    @extend_schema(request=RecipeInputSerializer, responses={201: RecipeSerializer})
    def create(self, request: Request) -> Response:
        recipe = save_recipe(recipe=Recipe(business=self.business), **self.validate_body(RecipeInputSerializer))
        return self.build_recipe_response(recipe, status.HTTP_201_CREATED)

    @extend_schema(request=None, responses={201: RecipeSerializer})
    @action(detail=True, methods=["post"], url_path="duplicate")
    def duplicate_recipe(self, request: Request, pk: UUID) -> Response:
        return self.build_recipe_response(duplicate_recipe(recipe=self.get_object()), status.HTTP_201_CREATED)

    @extend_schema(request=RecipeCostInputSerializer, responses=RecipeCostSerializer)
    @action(detail=False, methods=["post"], url_path="cost-preview")
    def preview_recipe_cost(self, request: Request) -> Response:
        fields = self.validate_body(RecipeCostInputSerializer)
        lines = fields.pop("lines")
        return self.build_response(RecipeCostSerializer, build_recipe_detail(Recipe(**fields), lines))

    def build_recipe_response(self, recipe: Recipe, status_code: int = status.HTTP_200_OK) -> Response:
        detail = build_recipe_detail(recipe, get_recipe_lines(recipe))
        return self.build_response(RecipeSerializer, detail, status_code=status_code)
