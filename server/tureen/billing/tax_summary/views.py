from typing import Any

from django.http import HttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.billing.country_rules import TAX_ON_RECEIPT_COUNTRIES
from tureen.billing.invoices.serializers import BillingTotalsSerializer
from tureen.billing.models import TaxEntry
from tureen.billing.tax_summary.selectors import build_export_rows, list_tax_entries, sum_tax_entries
from tureen.core.api.downloads import build_download_response
from tureen.core.csv_export import CSV_CONTENT_TYPE, render_csv


class TaxPeriodSerializer(serializers.Serializer[Any]):
    date_from = serializers.DateField()
    date_to = serializers.DateField()

    def validate(self, attrs: Any) -> Any:
        if attrs["date_to"] < attrs["date_from"]:
            raise serializers.ValidationError({"date_to": _("The period can’t end before it starts.")})
        return attrs


class TaxSummarySerializer(serializers.Serializer[Any]):
    totals = BillingTotalsSerializer()
    is_tax_due_on_receipt = serializers.BooleanField()


class TaxSummaryViewSet(BusinessViewSet[TaxEntry]):
    queryset = TaxEntry.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(parameters=[TaxPeriodSerializer], responses=TaxSummarySerializer)
    def get_tax_summary(self, request: Request) -> Response:
        entries = list_tax_entries(business=self.business, **self.validate_query(TaxPeriodSerializer))
        is_tax_due_on_receipt = self.business.country in TAX_ON_RECEIPT_COUNTRIES
        return self.build_response(
            TaxSummarySerializer, {"totals": sum_tax_entries(entries), "is_tax_due_on_receipt": is_tax_due_on_receipt}
        )

    @extend_schema(parameters=[TaxPeriodSerializer], responses={(200, CSV_CONTENT_TYPE): OpenApiTypes.BINARY})
    def download_tax_summary(self, request: Request) -> HttpResponse:
        period = self.validate_query(TaxPeriodSerializer)
        rows = build_export_rows(list_tax_entries(business=self.business, **period), self.business.currency)
        file_name = "tax-summary-{date_from}-{date_to}.csv".format(**period)
        return build_download_response(render_csv(rows), file_name=file_name, content_type=CSV_CONTENT_TYPE)
