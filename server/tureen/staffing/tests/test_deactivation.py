from datetime import timedelta

from django.utils import timezone

from tureen.staffing.models import Shift
from tureen.staffing.tests.factories import ShiftFactory


def test_deactivation_unassigns_only_future_shifts(business, crew, owner_api):
    for day_offset in (-1, 1):
        ShiftFactory(business=business, user=crew, start=timezone.now() + timedelta(days=day_offset))
    owner_api.post(f"/api/v1/team-members/{crew.id}/deactivate")
    assert [shift.user for shift in Shift.objects.order_by("start")] == [crew, None]
