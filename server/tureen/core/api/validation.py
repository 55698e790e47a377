from typing import Any

from rest_framework.serializers import BaseSerializer


def get_validated_data(serializer: BaseSerializer[Any]) -> Any:
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
