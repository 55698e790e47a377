from collections import Counter
from collections.abc import Hashable, Iterable
from typing import Any, TypeVar

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.core.api.fields import MoneyField
from tureen.core.api.rows import RowSerializer
from tureen.library.models import Course, Package, Recipe
from tureen.library.packages.costing import CostedCourse, PackageCost
from tureen.library.packages.selectors import CourseRecipes, PackageDetail, PackageSummary
from tureen.library.recipes.serializers import RecipeSummarySerializer
from tureen.library.serializers import ChildRowSerializer, DishFoodCostSerializer, resolve_item_ids
from tureen.media.models import MediaFile
from tureen.media.serializers import MediaFileSerializer

MAX_COURSE_COUNT = 30
MAX_DISH_COUNT = 200
COURSE_LIST_OPTIONS: dict[str, Any] = {
    "many": True,
    "max_length": MAX_COURSE_COUNT,
    "error_messages": {"max_length": gettext_lazy("A package can have at most {max_length} courses.")},
}

ValueT = TypeVar("ValueT", bound=Hashable)


def find_repeated_value(values: Iterable[ValueT]) -> ValueT | None:
    return next((value for value, count in Counter(values).items() if count > 1), None)


class CourseInputSerializer(ChildRowSerializer):
    name = serializers.CharField(max_length=100)
    selection_count = serializers.IntegerField(min_value=1, max_value=MAX_DISH_COUNT, allow_null=True, required=False)
    is_meal_choice = serializers.BooleanField(required=False)
    recipe_ids = serializers.ListField(child=serializers.UUIDField())

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        if (attrs.get("selection_count") or 0) > len(attrs["recipe_ids"]):
            message = _("Clients can’t choose more dishes than the course has.")
            raise serializers.ValidationError({"selection_count": message})
        return attrs


class CourseDraftSerializer(CourseInputSerializer):
    name = serializers.CharField(max_length=100, required=False)


class PackageCostInputSerializer(BusinessModelSerializer[Package]):
    courses: CourseInputSerializer = CourseDraftSerializer(**COURSE_LIST_OPTIONS)

    class Meta:
        model = Package
        fields = ["price_per_head", "courses"]

    def validate_courses(self, courses: list[dict[str, Any]]) -> list[CourseRecipes]:
        ids_per_course = [course.pop("recipe_ids") for course in courses]
        recipe_ids = [recipe_id for course_ids in ids_per_course for recipe_id in course_ids]
        if len(recipe_ids) > MAX_DISH_COUNT:
            message = _("A package can have at most %(limit)s dishes.") % {"limit": MAX_DISH_COUNT}
            raise serializers.ValidationError(message)
        recipes = resolve_item_ids(Recipe.objects.filter(business=self.context["business"]), recipe_ids)
        if repeated_id := find_repeated_value(recipe_ids):
            message = _("“%(dish)s” is in this package more than once.") % {"dish": recipes[repeated_id].name}
            raise serializers.ValidationError(message)
        return [
            CourseRecipes(Course(**course), [recipes[recipe_id] for recipe_id in course_ids])
            for course, course_ids in zip(courses, ids_per_course, strict=True)
        ]


class PackageInputSerializer(PackageCostInputSerializer):
    courses = CourseInputSerializer(required=False, **COURSE_LIST_OPTIONS)
    photo_id = BusinessRelatedField[MediaFile](
        source="photo",
        queryset=MediaFile.objects.filter(purpose=MediaFile.Purpose.PACKAGE_PHOTO),
        allow_null=True,
        required=False,
    )

    class Meta(PackageCostInputSerializer.Meta):
        fields = [
            "name",
            *PackageCostInputSerializer.Meta.fields,
            "description",
            "icon",
            "photo_id",
            "min_guests",
            "published",
            "is_archived",
        ]

    def validate_courses(self, courses: list[dict[str, Any]]) -> list[CourseRecipes]:
        if sum(course.get("is_meal_choice", False) for course in courses) > 1:
            raise serializers.ValidationError(_("Only one course can be the meal choice."))
        # Requests and events group their dishes by course name.
        if repeated_name := find_repeated_value(course["name"] for course in courses):
            message = _("Two courses are called “%(course)s”. Rename one.") % {"course": repeated_name}
            raise serializers.ValidationError(message)
        return super().validate_courses(courses)


class PackageCostSerializer(serializers.Serializer[PackageCost]):
    min_cost_per_head = MoneyField()
    max_cost_per_head = MoneyField()
    food_cost = DishFoodCostSerializer(allow_null=True, help_text="Of `maxCostPerHead`.")
    incomplete_dish_names = serializers.ListField(child=serializers.CharField())


class PackageCostPreviewSerializer(serializers.Serializer[PackageDetail]):
    cost = PackageCostSerializer()
    dishes = RecipeSummarySerializer(many=True)


class CostedCourseSerializer(serializers.Serializer[CostedCourse]):
    id = serializers.UUIDField(source="course.id")
    name = serializers.CharField(source="course.name")
    selection_count = serializers.IntegerField(source="course.selection_count", allow_null=True)
    is_meal_choice = serializers.BooleanField(source="course.is_meal_choice")
    dishes = RecipeSummarySerializer(many=True)


class PackageSummarySerializer(RowSerializer[PackageSummary]):
    id = serializers.UUIDField(source="package.id")
    name = serializers.CharField(source="package.name")
    icon = serializers.ChoiceField(Package.Icon.choices, source="package.icon")
    photo = MediaFileSerializer(source="package.photo", allow_null=True)
    price_per_head = MoneyField(source="package.price_per_head")
    min_guests = serializers.IntegerField(source="package.min_guests")
    published = serializers.BooleanField(source="package.published")
    is_archived = serializers.BooleanField(source="package.is_archived")
    dish_count = serializers.IntegerField()


class PackageSerializer(PackageSummarySerializer):
    description = serializers.CharField(source="package.description")
    courses = CostedCourseSerializer(many=True)
    cost = PackageCostSerializer()
