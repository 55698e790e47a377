from typing import Any

from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.core.qr_codes import render_qr_code
from tureen.events.models import Event
from tureen.guests.models import MAX_GUESTS_PER_EVENT, Guest
from tureen.guests.rsvp_links import build_event_rsvp_url


class GuestDetailsSerializer(BusinessModelSerializer[Guest]):
    meal_recipe_id = serializers.UUIDField(allow_null=True, required=False)

    class Meta:
        model = Guest
        fields = ["name", "email", "rsvp", "meal_recipe_id", "dietary"]

    def validate_email(self, email: str) -> str:
        return email.lower()


class NewGuestSerializer(GuestDetailsSerializer):
    event_id = serializers.UUIDField()

    class Meta(GuestDetailsSerializer.Meta):
        fields = ["event_id", *GuestDetailsSerializer.Meta.fields]


class ImportedGuestSerializer(GuestDetailsSerializer):
    guest_id = serializers.UUIDField(allow_null=True, required=False, help_text="The guest to add these details to.")

    class Meta(GuestDetailsSerializer.Meta):
        fields = ["guest_id", *GuestDetailsSerializer.Meta.fields]


class GuestSerializer(serializers.Serializer[Guest]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField()
    rsvp = serializers.ChoiceField(Guest.Rsvp.values)
    meal_recipe_id = serializers.UUIDField(allow_null=True)
    dietary = serializers.CharField()
    has_shared_email = serializers.BooleanField()


class GuestImportSerializer(serializers.Serializer[Any]):
    guests: Any = serializers.ListSerializer(
        child=ImportedGuestSerializer(), allow_empty=False, max_length=MAX_GUESTS_PER_EVENT
    )


class GuestCountSerializer(serializers.Serializer[Any]):
    guest_count = serializers.IntegerField()


class PlateCountSerializer(serializers.Serializer[Any]):
    recipe_id = serializers.UUIDField(source="recipe.id")
    name = serializers.CharField(source="recipe.name")
    chosen_count = serializers.IntegerField(source="portions.chosen_count")
    projected_count = serializers.IntegerField(source="portions.projected")


class GuestSummarySerializer(serializers.Serializer[Any]):
    headcount = serializers.IntegerField()
    guest_count = serializers.IntegerField()
    yes_count = serializers.IntegerField()
    no_count = serializers.IntegerField()
    unanswered_count = serializers.IntegerField()
    undecided_count = serializers.IntegerField(help_text="The expected guests who have not chosen a meal.")
    excess_count = serializers.IntegerField(help_text="The acceptances beyond the headcount.")
    invitable_count = serializers.IntegerField()
    remindable_count = serializers.IntegerField()
    meals = PlateCountSerializer(many=True)
    is_editable = serializers.BooleanField()
    is_rsvp_open = serializers.BooleanField()


class RsvpLinkSerializer(serializers.Serializer[Event]):
    url = serializers.SerializerMethodField()
    qr_code = serializers.SerializerMethodField(help_text="A PNG data URI.")

    def get_url(self, event: Event) -> str:
        return build_event_rsvp_url(event)

    def get_qr_code(self, event: Event) -> str:
        return render_qr_code(self.get_url(event))


class GuestLinkSerializer(serializers.Serializer[Guest]):
    url = serializers.URLField(source="rsvp_url")
