from typing import Any

from rest_framework import serializers

from tureen.guests.models import Guest


class GuestFileSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()


class GuestTextSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(trim_whitespace=False)


class GuestDraftSerializer(serializers.Serializer[Any]):
    row_number = serializers.IntegerField()
    guest_id = serializers.UUIDField(allow_null=True, help_text="The guest on the list whom this row repeats.")
    name = serializers.CharField()
    email = serializers.CharField()
    rsvp = serializers.ChoiceField(Guest.Rsvp.values)
    meal_recipe_id = serializers.UUIDField(allow_null=True)
    dietary = serializers.CharField()
    error = serializers.CharField(help_text="What must be corrected before the import, or an empty string.")
    warnings = serializers.ListField(child=serializers.CharField())


class GuestListReviewSerializer(serializers.Serializer[Any]):
    drafts = GuestDraftSerializer(many=True)
    ignored_headings = serializers.ListField(child=serializers.CharField())
