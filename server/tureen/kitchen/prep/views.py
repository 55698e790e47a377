from uuid import UUID

from django.db.models import F
from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES
from tureen.core.api.pagination import CursorPagination
from tureen.kitchen.models import PrepTask
from tureen.kitchen.prep import selectors, serializers, services
from tureen.kitchen.prep.recipes import build_scaled_recipes
from tureen.library.recipes.selectors import build_recipe_details
from tureen.library.recipes.serializers import RecipeSerializer

LISTED_TASKS = PrepTask.objects.select_related("event", "recipe").only(
    *("station", "start_at", "duration_min", "overnight", "done", "done_at", "done_portions"),
    *("event__title", "event__status", "event__service_at", "event__venue", "event__headcount"),
    *("recipe__name", "recipe__station"),
)
SCALED_RECIPE_TASKS = PrepTask.objects.select_related("event", "recipe").only(
    "event__status", "event__headcount", "recipe__name", "recipe__station", "recipe__yield_portions", "recipe__method"
)
ORDERING_BY_ACTION = {
    "list": ("start_at", "id"),
    "list_scaled_recipes": ("service_at", "event_id", "id"),  # A page then loads the portions of few events.
    "list_planned_recipes": ("name", "id"),
}


class TaskPagination(CursorPagination):
    page_size = 30


class ScaledRecipePagination(CursorPagination):
    page_size = 15


class CostedRecipePagination(CursorPagination):
    page_size = 8


class PrepTaskViewSet(BusinessViewSet[PrepTask]):
    queryset = SCALED_RECIPE_TASKS
    serializer_class = serializers.PrepTaskSerializer
    allowed_roles = STAFF_ROLES
    allowed_roles_by_action = {"set_prep_task_duration": MANAGEMENT_ROLES, "list_planned_recipes": MANAGEMENT_ROLES}
    pagination_class = TaskPagination
    filter_backends = []

    def get_ordering(self) -> tuple[str, ...]:
        return ORDERING_BY_ACTION[self.action]

    def get_object(self) -> PrepTask:
        # A queued tick can arrive after its task was withdrawn, and the app shows this error's message.
        try:
            return super().get_object()
        except Http404 as error:
            raise services.PrepTaskNotFoundError(f"task id={self.kwargs['pk']} does not exist") from error

    def list(self, request: Request) -> Response:
        """The tasks of the next seven days and the overdue ones, by start time."""
        tasks = selectors.filter_plan(LISTED_TASKS, self.business)
        planned_tasks = selectors.build_planned_tasks(self.load_page(tasks), self.business)
        return self.build_page_response(serializers.PrepTaskSerializer, planned_tasks)

    @extend_schema(request=serializers.PrepTaskTickSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        """Tick or untick a task. The last write wins."""
        task_id = self.get_object().id
        values = self.validate_body(serializers.PrepTaskTickSerializer)
        task = services.set_task_done(business=self.business, task_id=task_id, **values)
        return self.build_response(serializers.PrepTaskSerializer, task)

    @extend_schema(request=serializers.PrepTaskDurationSerializer)
    @action(detail=True, methods=["put"], url_path="duration")
    def set_prep_task_duration(self, request: Request, pk: UUID) -> Response:
        task_id = self.get_object().id
        values = self.validate_body(serializers.PrepTaskDurationSerializer)
        task = services.set_task_duration(business=self.business, task_id=task_id, **values)
        return self.build_response(serializers.PrepTaskSerializer, task)

    @extend_schema(responses=serializers.ScaledRecipeSerializer)
    @action(detail=True, url_path="recipe")
    def get_scaled_recipe(self, request: Request, pk: UUID) -> Response:
        if not (recipes := build_scaled_recipes([self.get_object()], self.business)):
            raise services.PrepTaskNotFoundError(f"the dish of task id={pk} is not served")
        return self.build_response(serializers.ScaledRecipeSerializer, recipes[0])

    @extend_schema(responses=serializers.ScaledRecipeSerializer(many=True))
    @action(detail=False, url_path="recipes", pagination_class=ScaledRecipePagination)
    def list_scaled_recipes(self, request: Request) -> Response:
        """The recipe of every listed task, by service time, for offline use."""
        tasks = selectors.filter_plan(SCALED_RECIPE_TASKS, self.business)
        page = self.load_page(tasks.annotate(service_at=F("event__service_at")))
        recipes = build_scaled_recipes(page, self.business)
        return self.build_page_response(serializers.ScaledRecipeSerializer, recipes)

    @extend_schema(responses=RecipeSerializer(many=True))
    @action(detail=False, url_path="library-recipes", pagination_class=CostedRecipePagination)
    def list_planned_recipes(self, request: Request) -> Response:
        """The costed library recipes of the listed tasks, for offline use."""
        recipes = self.load_page(selectors.select_planned_recipes(self.business).select_related("photo"))
        return self.build_page_response(RecipeSerializer, build_recipe_details(recipes))
