"""Adds PATCH to the library's views, because a change to a recipe or an ingredient reaches events."""

from typing import Any
from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.library.ingredients.serializers import IngredientSerializer
from tureen.library.ingredients.views import IngredientViewSet
from tureen.library.models import Ingredient
from tureen.library.recipes.serializers import RecipeInputSerializer, RecipeSerializer
from tureen.library.recipes.views import RecipeViewSet
from tureen.workflows.recipes.updates import lock_affected_events, update_ingredient, update_recipe


class EditableIngredientViewSet(IngredientViewSet):
    @transaction.atomic
    def partial_update(self, request: Request, pk: UUID) -> Response:
        # `get_object` locks the ingredient. Completion locks its event first, so the opposite order would deadlock.
        unlocked_ingredient = Ingredient.objects.get(business=self.business, id=pk)
        lock_affected_events(unlocked_ingredient, self.validate_changes(unlocked_ingredient))
        ingredient = self.get_object()
        update_ingredient(ingredient=ingredient, changes=self.validate_changes(ingredient))
        return self.build_response(IngredientSerializer, ingredient)

    def validate_changes(self, ingredient: Ingredient) -> Any:
        return self.validate_body(IngredientSerializer, instance=ingredient, partial=True)


class EditableRecipeViewSet(RecipeViewSet):
    @extend_schema(request=RecipeInputSerializer, responses=RecipeSerializer)
    @transaction.atomic
    def partial_update(self, request: Request, pk: UUID) -> Response:
        recipe = self.get_object()
        update_recipe(recipe=recipe, changes=self.validate_body(RecipeInputSerializer, partial=True))
        return self.build_recipe_response(recipe)
