from datetime import date, timedelta
from typing import Any

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from tureen.core.api.fields import DATE_VALIDATORS
from tureen.core.api.filters import SearchFilter
from tureen.core.local_time import get_day_start
from tureen.crm.models import Client
from tureen.events.models import Event


class EventSearchFilter(SearchFilter):
    """Matches each term against the view's `search_fields` and the client's name."""

    def filter_queryset(self, request: Any, queryset: Any, view: Any) -> Any:
        for term in self.get_search_terms(request):
            # With a subquery PostgreSQL stops after one page of matches; with a join it compares every event.
            is_match = Q(client__in=Client.objects.filter(business=view.business, name__icontains=term))
            for field_name in view.search_fields:
                is_match |= Q(**{f"{field_name}__icontains": term})
            queryset = queryset.filter(is_match)
        return queryset


class EventFilter(filters.FilterSet):  # type: ignore[misc]
    status = filters.ChoiceFilter(choices=Event.Status.choices)
    client_id = filters.UUIDFilter()
    is_cancelled = filters.BooleanFilter(method="filter_cancelled")
    date_from = filters.DateFilter(method="filter_date_from", validators=DATE_VALIDATORS)
    date_to = filters.DateFilter(method="filter_date_to", validators=DATE_VALIDATORS)

    def filter_cancelled(self, events: QuerySet[Event], name: str, is_cancelled: bool) -> QuerySet[Event]:
        if is_cancelled:
            return events.filter(status=Event.Status.CANCELLED)
        return events.exclude(status=Event.Status.CANCELLED)

    def filter_date_from(self, events: QuerySet[Event], name: str, first_date: date) -> QuerySet[Event]:
        return events.filter(service_at__gte=get_day_start(first_date, self.request.user.business.time_zone))

    def filter_date_to(self, events: QuerySet[Event], name: str, last_date: date) -> QuerySet[Event]:
        next_date = last_date + timedelta(days=1)
        return events.filter(service_at__lt=get_day_start(next_date, self.request.user.business.time_zone))
