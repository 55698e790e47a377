"""Adds PATCH to the library's views, because a change to a recipe or an ingredient reaches events."""

from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.library.ingredients.serializers import IngredientSerializer
from tureen.library.ingredients.views import IngredientViewSet
from tureen.library.recipes.serializers import RecipeInputSerializer, RecipeSerializer
from tureen.library.recipes.views import RecipeViewSet
from tureen.workflows.recipes.updates import update_ingredient, update_recipe


class EditableIngredientViewSet(IngredientViewSet):
    @transaction.atomic
    def partial_update(self, request: Request, pk: UUID) -> Response:
        ingredient = self.get_object()
        changes = self.validate_body(IngredientSerializer, instance=ingredient, partial=True)
        update_ingredient(ingredient=ingredient, changes=changes)
        return self.build_response(IngredientSerializer, ingredient)


class EditableRecipeViewSet(RecipeViewSet):
    @extend_schema(request=RecipeInputSerializer, responses=RecipeSerializer)
    @transaction.atomic
    def partial_update(self, request: Request, pk: UUID) -> Response:
        recipe = self.get_object()
        update_recipe(recipe=recipe, changes=self.validate_body(RecipeInputSerializer, partial=True))
        return self.build_recipe_response(recipe)
