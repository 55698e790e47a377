from typing import Any

from rest_framework import serializers

from tureen.media.models import MediaFile


class MediaUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()
    purpose = serializers.ChoiceField(MediaFile.Purpose.choices)


class MediaFileSerializer(serializers.Serializer[MediaFile]):
    id = serializers.UUIDField()
    url = serializers.URLField()
