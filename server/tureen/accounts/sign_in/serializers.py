from typing import Any

from rest_framework import serializers

from tureen.accounts.models import DeviceSession
from tureen.accounts.serializers import AccountSerializer


class CredentialsSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField()
    password = serializers.CharField(max_length=1000, trim_whitespace=False)


class ChallengeSerializer(serializers.Serializer[Any]):
    challenge_id = serializers.UUIDField()


class DeviceSerializer(serializers.ModelSerializer[DeviceSession]):
    class Meta:
        model = DeviceSession
        fields = ["device_name", "operating_system", "app_version"]


class CodeVerificationSerializer(ChallengeSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")
    device = DeviceSerializer()


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=200)


class TokenPairSerializer(RefreshTokenSerializer):
    access_token = serializers.CharField()


class SignInResultSerializer(TokenPairSerializer):
    account = AccountSerializer()
