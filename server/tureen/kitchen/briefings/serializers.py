from typing import Any

from rest_framework import serializers

from tureen.core.api.rows import RowSerializer
from tureen.guests.alert_serializers import AllergenListField, DietaryAlertSerializer
from tureen.kitchen.prep.serializers import KitchenDishSerializer
from tureen.kitchen.run_sheets.serializers import RunSheetItemSerializer
from tureen.staffing.serializers import EventReferenceSerializer


class BriefingDishSerializer(KitchenDishSerializer):
    course_name = serializers.CharField()
    match_count = serializers.IntegerField(help_text="Notes that mention an allergen of this dish.")


class EventBriefingSerializer(RowSerializer[Any]):
    event = EventReferenceSerializer()
    headcount = serializers.IntegerField(source="event.headcount")
    package_name = serializers.CharField(source="event.package_name")
    location_name = serializers.CharField(source="event.location.name")
    dietary_notes = serializers.CharField(source="event.dietary_notes")
    dishes = BriefingDishSerializer(many=True)
    run_sheet_items = RunSheetItemSerializer(many=True)
    alerts = DietaryAlertSerializer(many=True, source="listed_alerts", help_text="The first 30 of `noteCount`.")
    note_count = serializers.IntegerField()
    match_count = serializers.IntegerField(help_text="Notes that mention an allergen on the menu.")
    matched_allergens = AllergenListField()
