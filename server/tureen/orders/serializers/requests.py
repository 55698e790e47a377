"""Requests as owners and managers see them. `context["reviews"]` holds a RequestReview by request ID."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.accounts.models import User
from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.crm.models import Client
from tureen.library.allergens import ALLERGEN_CODES
from tureen.orders.models import QuoteRequest
from tureen.profit.serializers import ProfitAndLossSerializer


class RequestBookerSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["name", "company"]


class SuggestedClientSerializer(serializers.ModelSerializer[Client]):
    class Meta:
        model = Client
        fields = ["id", "name", "email"]


class SameDayEventSerializer(RowSerializer[Any]):
    id = serializers.UUIDField()
    title = serializers.CharField()


class AllergenMatchSerializer(RowSerializer[Any]):
    allergen = serializers.ChoiceField(ALLERGEN_CODES)
    dish_count = serializers.IntegerField()


class RequestedDishSerializer(RowSerializer[Any]):
    name = serializers.CharField(source="recipe.name")
    is_meal_choice = serializers.BooleanField()
    portions = serializers.IntegerField()
    allergens_verified = serializers.BooleanField(source="costing.allergens_verified")


class RequestReviewSummarySerializer(RowSerializer[Any]):
    margin_percent = QuantityField(source="draft_profit.margin_percent", allow_null=True)
    has_cost_history = serializers.BooleanField(help_text="False when the margin is after food only.")
    is_cost_incomplete = serializers.BooleanField()
    allergen_matches = AllergenMatchSerializer(many=True)
    same_day_events = SameDayEventSerializer(many=True)

    def get_attribute(self, instance: QuoteRequest) -> Any:
        return self.context["reviews"].get(instance.id)


class RequestReviewSerializer(RequestReviewSummarySerializer):
    dishes = RequestedDishSerializer(many=True)
    draft_profit = ProfitAndLossSerializer()


class QuoteRequestSummarySerializer(RowSerializer[QuoteRequest], BusinessModelSerializer[QuoteRequest]):
    package_name = serializers.CharField()
    service_at = serializers.DateTimeField()
    revenue = MoneyField(source="totals.net")
    booker = RequestBookerSerializer(allow_null=True)
    source_event_id = serializers.UUIDField(allow_null=True)
    review = RequestReviewSummarySerializer(allow_null=True, help_text="Null unless the request is pending.")

    class Meta:
        model = QuoteRequest
        fields = [
            "id",
            "number",
            "status",
            "channel",
            "created_at",
            "end_client",
            "service_at",
            "headcount",
            "package_name",
            "revenue",
            "booker",
            "source_event_id",
            "review",
        ]


class QuoteRequestDetailSerializer(QuoteRequestSummarySerializer):
    event_id = serializers.UUIDField(allow_null=True)
    review = RequestReviewSerializer()
    suggested_client = serializers.SerializerMethodField()

    class Meta(QuoteRequestSummarySerializer.Meta):
        fields = [
            *QuoteRequestSummarySerializer.Meta.fields,
            "price_per_head",
            "venue",
            "dietary",
            "contact_name",
            "contact_email",
            "contact_phone",
            "decline_reason",
            "event_id",
            "suggested_client",
        ]

    @extend_schema_field(SuggestedClientSerializer(allow_null=True))
    def get_suggested_client(self, quote_request: QuoteRequest) -> Any:
        client = self.context["suggested_client"]
        return SuggestedClientSerializer(client).data if client else None


class RequestOverviewSerializer(serializers.Serializer[Any]):
    pending_count = serializers.IntegerField()
    approved_count = serializers.IntegerField()
    declined_count = serializers.IntegerField()
    pending_value = MoneyField()


class SetupProgressSerializer(serializers.Serializer[Any]):
    has_ingredient = serializers.BooleanField()
    has_recipe = serializers.BooleanField()
    has_published_package = serializers.BooleanField()
    draft_package_id = serializers.UUIDField(allow_null=True)
