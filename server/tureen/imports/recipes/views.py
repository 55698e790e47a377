from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.core.languages import get_active_language
from tureen.core.rate_limits import RateLimit, enforce_rate_limit
from tureen.imports.api import ImportViewSet
from tureen.imports.drafts import RecipeDraft
from tureen.imports.recipe_page import parse_recipe_page
from tureen.imports.recipe_photo import parse_recipe_photo
from tureen.imports.recipe_text import parse_recipe_text
from tureen.imports.recipes.review import build_recipe_review
from tureen.imports.recipes.serializers import (
    RecipeDraftSerializer,
    RecipePhotoSerializer,
    RecipeTextSerializer,
    RecipeUrlSerializer,
    ReviewedRecipeSerializer,
)
from tureen.imports.recipes.services import create_imported_recipe
from tureen.library.models import Recipe
from tureen.library.recipes.selectors import build_recipe_detail, get_recipe_lines
from tureen.library.recipes.serializers import RecipeSerializer
from tureen.media.uploads import UploadParser

EXTRACTION_RATE_LIMIT = RateLimit("recipe_extraction", max_count=30, window=timedelta(minutes=5))


class RecipeDraftViewSet(ImportViewSet[Recipe]):
    queryset = Recipe.objects.all()

    @extend_schema(request=RecipeUrlSerializer, responses=RecipeDraftSerializer)
    @action(detail=False, methods=["post"], url_path="import-url")
    def import_recipe_url(self, request: Request) -> Response:
        from tureen.imports.web.fetch import fetch_page  # Loaded on first use to keep idle processes small.

        url = self.validate_body(RecipeUrlSerializer)["url"]
        enforce_rate_limit(EXTRACTION_RATE_LIMIT, str(self.user.id))
        return self.build_draft_response(parse_recipe_page(fetch_page(url), url))

    @extend_schema(request=RecipePhotoSerializer, responses=RecipeDraftSerializer)
    @action(detail=False, methods=["post"], url_path="import-photo", parser_classes=[UploadParser])
    def import_recipe_photo(self, request: Request) -> Response:
        image_bytes = self.validate_body(RecipePhotoSerializer)["file"].read()
        enforce_rate_limit(EXTRACTION_RATE_LIMIT, str(self.user.id))
        return self.build_draft_response(parse_recipe_photo(image_bytes, get_active_language()))

    @extend_schema(request=RecipeTextSerializer, responses=RecipeDraftSerializer)
    @action(detail=False, methods=["post"], url_path="import-text")
    def import_recipe_text(self, request: Request) -> Response:
        text = self.validate_body(RecipeTextSerializer)["text"]
        return self.build_draft_response(parse_recipe_text(text, get_active_language()))

    def build_draft_response(self, draft: RecipeDraft) -> Response:
        return self.build_response(RecipeDraftSerializer, build_recipe_review(business=self.business, draft=draft))


class ImportedRecipeViewSet(BusinessViewSet[Recipe]):
    queryset = Recipe.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(request=ReviewedRecipeSerializer, responses={201: RecipeSerializer})
    @action(detail=False, methods=["post"], url_path="import")
    def create_imported_recipe(self, request: Request) -> Response:
        recipe = create_imported_recipe(business=self.business, **self.validate_body(ReviewedRecipeSerializer))
        detail = build_recipe_detail(recipe, get_recipe_lines(recipe))
        return self.build_response(RecipeSerializer, detail, status_code=status.HTTP_201_CREATED)
