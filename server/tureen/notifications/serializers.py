from typing import Any

from rest_framework import serializers

from tureen.notifications.models import Notification


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    class Meta:
        model = Notification
        fields = ["id", "kind", "title", "body", "target_id", "created_at", "read_at"]


class UnreadNotificationsSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    newest = NotificationSerializer(many=True)
