"""Bookers receive these, so they hold the prices that the client pays and no cost or margin."""

from rest_framework import serializers

from tureen.core.api.fields import MoneyField
from tureen.core.api.rows import RowSerializer
from tureen.events.models import Event
from tureen.orders.bookings.selectors import Booking
from tureen.orders.models import QuoteRequest
from tureen.orders.serializers.answers import PriceTotalsSerializer


class BookedEventSerializer(RowSerializer[Event], serializers.ModelSerializer[Event]):
    class Meta:
        model = Event
        fields = ["id", "status"]


class BookingSummarySerializer(RowSerializer[Booking]):
    id = serializers.UUIDField(source="quote_request.id")
    number = serializers.CharField(source="quote_request.number")
    request_status = serializers.ChoiceField(QuoteRequest.Status.choices, source="quote_request.status")
    decline_reason = serializers.CharField(source="quote_request.decline_reason")
    event = BookedEventSerializer(allow_null=True)
    title = serializers.CharField()
    service_at = serializers.DateTimeField(source="details.service_at")
    headcount = serializers.IntegerField(source="details.headcount")
    package_name = serializers.CharField()
    totals = PriceTotalsSerializer()


class BookingDetailSerializer(BookingSummarySerializer):
    end_client = serializers.CharField(source="quote_request.end_client")
    venue = serializers.CharField(source="details.venue")
    dietary = serializers.CharField()
    price_per_head = MoneyField(source="details.price_per_head")
    dish_names = serializers.ListField(child=serializers.CharField())
    client_page_url = serializers.URLField(allow_null=True, help_text="Where the client signs and pays.")
    rsvp_url = serializers.URLField(allow_null=True)
