"""What the questionnaire starts from. Bookers receive these, so they hold no cost."""

from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.core.api.fields import MoneyField
from tureen.core.api.rows import RowSerializer
from tureen.core.languages import LANGUAGE_CHOICES
from tureen.crm.models import Lead
from tureen.library.allergens import ALLERGEN_CODES
from tureen.library.models import Package
from tureen.media.serializers import MediaFileSerializer
from tureen.orders.models import QuoteRequest
from tureen.orders.serializers.answers import ManagementRelatedField, SourceEventField


class DishOfferSerializer(RowSerializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    allergens = serializers.ListField(child=serializers.ChoiceField(ALLERGEN_CODES))
    allergens_verified = serializers.BooleanField()


class CourseOfferSerializer(RowSerializer[Any]):
    name = serializers.CharField()
    is_meal_choice = serializers.BooleanField()
    selection_count = serializers.IntegerField(allow_null=True, help_text="Null when every dish is served.")
    dishes = DishOfferSerializer(many=True)


class OfferedPackageSerializer(RowSerializer[Package], BusinessModelSerializer[Package]):
    photo = MediaFileSerializer(allow_null=True)

    class Meta:
        model = Package
        fields = ["id", "name", "description", "icon", "photo", "price_per_head", "min_guests", "published"]


class PackageOfferSerializer(RowSerializer[Any]):
    package = OfferedPackageSerializer()
    courses = CourseOfferSerializer(many=True)


class PrefillSourceSerializer(serializers.Serializer[Any]):
    event_id = SourceEventField(source="event", required=False)
    lead_id = ManagementRelatedField(source="lead", queryset=Lead.objects.all(), required=False)
    request_id = ManagementRelatedField(source="quote_request", queryset=QuoteRequest.objects.all(), required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError(_("Choose one event, lead or request to start from."))
        return attrs


class PrefilledCourseSerializer(CourseOfferSerializer):
    recipe_ids = serializers.ListField(child=serializers.UUIDField())


class PrefillSerializer(serializers.Serializer[Any]):
    package = OfferedPackageSerializer(allow_null=True)
    price_per_head = MoneyField(allow_null=True)
    courses = PrefilledCourseSerializer(many=True)
    date = serializers.DateField(allow_null=True)
    service_time = serializers.TimeField(format="%H:%M", allow_null=True)
    headcount = serializers.IntegerField(allow_null=True)
    dietary = serializers.CharField()
    end_client = serializers.CharField()
    venue = serializers.CharField()
    contact_name = serializers.CharField()
    contact_email = serializers.CharField()
    contact_phone = serializers.CharField()
    language = serializers.ChoiceField(LANGUAGE_CHOICES)
    previous_price_per_head = MoneyField(allow_null=True, help_text="The repeated event's price, if it differs.")
    unavailable_package_name = serializers.CharField()
    unavailable_dish_names = serializers.ListField(child=serializers.CharField())
