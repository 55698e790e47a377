from django.db.models import QuerySet
from django.http import HttpRequest

from dev.mock_accounting.models import MockCompany


def filter_granted_companies(request: HttpRequest) -> QuerySet[MockCompany]:
    access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    return MockCompany.objects.filter(mockgrant__access_token=access_token).order_by("id")
