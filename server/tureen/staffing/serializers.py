from decimal import Decimal
from typing import Any

from django.utils.translation import gettext_lazy
from django_stubs_ext import StrOrPromise
from rest_framework import serializers

from tureen.accounts.api import BusinessRelatedField
from tureen.accounts.models import STAFF_ROLES, User
from tureen.core.api.fields import DATE_VALIDATORS, MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.staffing.labour import count_minutes
from tureen.staffing.models import Shift
from tureen.staffing.selectors import get_shift_cost

MAX_SHIFTS_PER_REQUEST = 50
TIME_ERRORS: dict[str, StrOrPromise] = {"invalid": gettext_lazy("Choose a time.")}


class EventReferenceSerializer(RowSerializer[Event]):
    """The event of a shift or a prep task."""

    id = serializers.UUIDField()
    title = serializers.CharField()
    status = serializers.ChoiceField(Event.Status.choices)
    service_at = serializers.DateTimeField()
    venue = serializers.CharField()


class ShiftHoursField(QuantityField):
    def get_attribute(self, instance: Shift) -> Decimal:
        return Decimal(count_minutes(instance.start, instance.end)) / 60


class ShiftCostField(MoneyField):
    def get_attribute(self, instance: Shift) -> Decimal:
        return get_shift_cost(instance, self.context["business"].currency)


class ShiftSerializer(RowSerializer[Shift]):
    id = serializers.UUIDField()
    event = EventReferenceSerializer()
    user_id = serializers.UUIDField(allow_null=True)
    user_name = serializers.CharField(source="user.name", allow_null=True)
    duty = serializers.CharField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    hours = ShiftHoursField(decimal_places=2)


class CostedShiftSerializer(ShiftSerializer):
    hourly_rate = MoneyField()
    cost = ShiftCostField()


class RosterShiftSerializer(CostedShiftSerializer):
    has_overlap = serializers.BooleanField(help_text="The user has another shift at the same time.")


class RosterTotalsSerializer(serializers.Serializer[Any]):
    shift_count = serializers.IntegerField()
    unassigned_count = serializers.IntegerField()
    total_hours = QuantityField(decimal_places=2)
    total_cost = MoneyField()


class RosterSerializer(RosterTotalsSerializer):
    shifts = CostedShiftSerializer(many=True)


class EventRosterSerializer(RosterTotalsSerializer):
    shifts = RosterShiftSerializer(many=True)
    event = EventReferenceSerializer()


class RosterQuerySerializer(serializers.Serializer[Any]):
    start_date = serializers.DateField(
        required=False,
        validators=DATE_VALIDATORS,
        help_text="The first of seven days. Defaults to today.",
    )


class ShiftDetailsSerializer(serializers.Serializer[Any]):
    user_id = BusinessRelatedField[User](
        source="user", queryset=User.objects.filter(role__in=STAFF_ROLES), allow_null=True, required=False
    )
    duty = serializers.CharField(max_length=100, allow_blank=True, required=False)
    date = serializers.DateField(error_messages={"invalid": gettext_lazy("Choose a date.")})
    start_time = serializers.TimeField(error_messages=TIME_ERRORS)
    end_time = serializers.TimeField(
        error_messages=TIME_ERRORS, help_text="A time before `startTime` is on the next day."
    )
    hourly_rate = MoneyField(min_value=ZERO, allow_null=True, required=False, help_text="Defaults to the user's rate.")
    allow_overlap = serializers.BooleanField(required=False, help_text="Confirms a `shift_overlap` refusal.")


class ShiftCreationSerializer(ShiftDetailsSerializer):
    event_id = BusinessRelatedField[Event](
        source="event", queryset=Event.objects.all(), error_messages={"null": gettext_lazy("Choose an event.")}
    )
    count = serializers.IntegerField(min_value=1, max_value=MAX_SHIFTS_PER_REQUEST, default=1)
