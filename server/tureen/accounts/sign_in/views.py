from dataclasses import asdict
from datetime import timedelta
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import ViewSet

from tureen.accounts.models import DeviceSession
from tureen.accounts.sign_in import serializers, services
from tureen.accounts.sign_in.tokens import issue_tokens, refresh_tokens
from tureen.core.api.validation import get_validated_data
from tureen.core.rate_limits import RateLimit, enforce_rate_limit, get_client_address

ADDRESS_LIMIT = RateLimit("sign_in_per_address", max_count=1000, window=timedelta(minutes=15))


class SignInViewSet(ViewSet):
    authentication_classes = []
    permission_classes = []

    def check_throttles(self, request: Request) -> None:
        enforce_rate_limit(ADDRESS_LIMIT, get_client_address(request))

    def validate_body(self, serializer_class: type[BaseSerializer[Any]]) -> Any:
        return get_validated_data(serializer_class(data=self.request.data))

    @extend_schema(request=serializers.CredentialsSerializer, responses=serializers.ChallengeSerializer)
    @action(detail=False, methods=["post"], url_path="login")
    def start_sign_in(self, request: Request) -> Response:
        challenge = services.start_sign_in(**self.validate_body(serializers.CredentialsSerializer))
        return Response({"challenge_id": challenge.id})

    @extend_schema(request=serializers.ChallengeSerializer, responses=serializers.ChallengeSerializer)
    @action(detail=False, methods=["post"], url_path="resend")
    def resend_code(self, request: Request) -> Response:
        challenge = services.resend_code(**self.validate_body(serializers.ChallengeSerializer))
        return Response({"challenge_id": challenge.id})

    @extend_schema(request=serializers.CodeVerificationSerializer, responses=serializers.SignInResultSerializer)
    @action(detail=False, methods=["post"], url_path="verify")
    def verify_code(self, request: Request) -> Response:
        data = self.validate_body(serializers.CodeVerificationSerializer)
        user = services.verify_code(challenge_id=data["challenge_id"], code=data["code"])
        tokens = issue_tokens(DeviceSession(user=user, **data["device"]))
        return Response(serializers.SignInResultSerializer({**asdict(tokens), "account": user}).data)

    @extend_schema(request=serializers.RefreshTokenSerializer, responses=serializers.TokenPairSerializer)
    @action(detail=False, methods=["post"], url_path="refresh")
    def refresh_tokens(self, request: Request) -> Response:
        tokens = refresh_tokens(**self.validate_body(serializers.RefreshTokenSerializer))
        return Response(serializers.TokenPairSerializer(tokens).data)
