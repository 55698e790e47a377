"""The questionnaire's answers and their price."""

from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext_lazy
from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.core.api.fields import MoneyField
from tureen.core.api.rows import RowSerializer
from tureen.core.tax import Totals
from tureen.crm.models import Lead
from tureen.events.models import Event
from tureen.library.models import Package
from tureen.orders.models import QuoteRequest
from tureen.orders.offers import build_package_offer
from tureen.orders.questionnaire import (
    MAX_DISH_COUNT,
    PACKAGE_UNAVAILABLE_MESSAGE,
    Answers,
    build_default_courses,
    find_answer_errors,
)


class SourceEventField(BusinessRelatedField[Event]):
    """An event to book again. A booker can name only their own."""

    queryset = Event.objects.all()

    def get_queryset(self) -> QuerySet[Event]:
        user, events = self.context["user"], super().get_queryset()
        return events if user.role in MANAGEMENT_ROLES else events.filter(booker=user)


class ManagementRelatedField(BusinessRelatedField[Any]):
    """An ID that does not exist for a booker."""

    def get_queryset(self) -> QuerySet[Any]:
        rows = super().get_queryset()
        return rows if self.context["user"].role in MANAGEMENT_ROLES else rows.none()


class CourseChoiceSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=100, allow_blank=True)
    is_meal_choice = serializers.BooleanField(default=False)
    recipe_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_DISH_COUNT)


class QuestionnaireSerializer(BusinessModelSerializer[QuoteRequest]):
    package_id = BusinessRelatedField[Package](
        source="package",
        queryset=Package.objects.all(),
        error_messages={"null": gettext_lazy("Choose a package"), "does_not_exist": PACKAGE_UNAVAILABLE_MESSAGE},
    )
    courses = serializers.ListField(
        child=CourseChoiceSerializer(),
        max_length=MAX_DISH_COUNT,
        required=False,
        help_text="Defaults to the first dishes of each of the package's courses.",
    )

    class Meta:
        model = QuoteRequest
        fields = [
            "package_id",
            "price_per_head",
            "courses",
            "date",
            "service_time",
            "headcount",
            "dietary",
            "end_client",
            "venue",
            "contact_name",
            "contact_email",
            "contact_phone",
            "language",
        ]
        extra_kwargs = {
            "price_per_head": {"required": False},
            "date": {"error_messages": {"invalid": gettext_lazy("Choose a date.")}},
            "service_time": {"error_messages": {"invalid": gettext_lazy("Choose a time.")}},
            "headcount": {"error_messages": {"null": gettext_lazy("Enter the number of guests.")}},
        }


class QuestionnaireSubmissionSerializer(QuestionnaireSerializer):
    lead_id = ManagementRelatedField(source="lead", queryset=Lead.objects.all(), required=False)
    source_event_id = SourceEventField(source="source_event", required=False)

    class Meta(QuestionnaireSerializer.Meta):
        fields = [*QuestionnaireSerializer.Meta.fields, "lead_id", "source_event_id"]

    def validate(self, attrs: Answers) -> Answers:
        offer = build_package_offer(attrs["package"])
        attrs.setdefault("price_per_head", offer.package.price_per_head)
        attrs.setdefault("courses", build_default_courses(offer))
        is_bespoke = self.context["user"].role in MANAGEMENT_ROLES
        if errors := find_answer_errors(attrs, business=self.context["business"], offer=offer, is_bespoke=is_bespoke):
            raise serializers.ValidationError(errors)
        return attrs


class AnswerChangesSerializer(QuestionnaireSerializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `partial=True` would also make the fields of each course optional.
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class PriceQuerySerializer(BusinessModelSerializer[QuoteRequest]):
    class Meta:
        model = QuoteRequest
        fields = ["price_per_head", "headcount"]


class PriceTotalsSerializer(RowSerializer[Totals]):
    net = MoneyField()
    tax = MoneyField()
    gross = MoneyField()
