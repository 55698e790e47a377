from typing import Any

from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.accounts.models import Location
from tureen.core.api.fields import DATE_VALIDATORS, MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.events.models import Event
from tureen.workflows.events.menu_serializers import ServedDishSerializer
from tureen.workflows.events.next_step import NextStep


class EventOutlineSerializer(RowSerializer[Any]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    status = serializers.ChoiceField(Event.Status.choices)
    service_at = serializers.DateTimeField()
    headcount = serializers.IntegerField()
    venue = serializers.CharField()
    package_name = serializers.CharField()


class EventSummarySerializer(EventOutlineSerializer):
    revenue = MoneyField()


class CrewEventDetailSerializer(RowSerializer[Any]):
    id = serializers.UUIDField(source="event.id")
    title = serializers.CharField(source="event.title")
    status = serializers.ChoiceField(Event.Status.choices, source="event.status")
    service_at = serializers.DateTimeField(source="event.service_at")
    headcount = serializers.IntegerField(source="event.headcount")
    venue = serializers.CharField(source="event.venue")
    package_name = serializers.CharField(source="event.package_name")
    client_name = serializers.CharField(source="event.client_name")
    location_name = serializers.CharField(source="event.location_name")
    dietary_notes = serializers.CharField(source="event.dietary_notes")
    has_allergy_alert = serializers.BooleanField()
    dishes = ServedDishSerializer(many=True)


class EventDetailSerializer(CrewEventDetailSerializer):
    client_id = serializers.UUIDField(source="event.client_id")
    location_id = serializers.UUIDField(source="event.location_id")
    contact_name = serializers.CharField(source="event.contact_name")
    contact_email = serializers.CharField(source="event.contact_email")
    contact_phone = serializers.CharField(source="event.contact_phone")
    notes = serializers.CharField(source="event.notes")
    cancel_reason = serializers.CharField(source="event.cancel_reason")
    price_per_head = MoneyField(source="event.price_per_head")
    revenue = MoneyField(source="profit.revenue")
    margin_percent = QuantityField(source="profit.margin_percent", allow_null=True, help_text="On projected portions.")
    incomplete_dish_names = serializers.ListField(child=serializers.CharField(), source="profit.incomplete_dish_names")
    next_step = serializers.ChoiceField(NextStep.choices, allow_null=True)
    deposit_amount = MoneyField(source="billing.deposit_amount")
    balance_due = MoneyField(source="billing.balance")


class EventChangesSerializer(BusinessModelSerializer[Event]):
    service_date = serializers.DateField(validators=DATE_VALIDATORS)
    service_time = serializers.TimeField(input_formats=["%H:%M"])
    location_id = BusinessRelatedField[Location](source="location", queryset=Location.objects.all())

    class Meta:
        model = Event
        fields = [
            "title",
            "venue",
            "service_date",
            "service_time",
            "headcount",
            "price_per_head",
            "notes",
            "dietary_notes",
            "location_id",
            "contact_name",
            "contact_email",
            "contact_phone",
        ]


class EventCancellationSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=1000)


class EventOrderingSerializer(serializers.Serializer[Any]):
    is_newest_first = serializers.BooleanField(default=False)


class CalendarRangeSerializer(serializers.Serializer[Any]):
    date_from = serializers.DateField(validators=DATE_VALIDATORS)
    date_to = serializers.DateField(validators=DATE_VALIDATORS)


class CalendarDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    event_count = serializers.IntegerField()
    guest_count = serializers.IntegerField()
    confirmed_count = serializers.IntegerField()
    completed_count = serializers.IntegerField()


class UpcomingTotalsSerializer(serializers.Serializer[Any]):
    event_count = serializers.IntegerField()
    revenue = MoneyField()
    has_any_event = serializers.BooleanField(help_text="Of any date and status.")
