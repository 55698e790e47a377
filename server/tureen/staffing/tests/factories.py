from datetime import timedelta
from decimal import Decimal

import factory

from tureen.events.tests.factories import EventPartFactory
from tureen.staffing.models import Shift


class ShiftFactory(EventPartFactory):
    class Meta:
        model = Shift

    start = factory.LazyAttribute(lambda shift: shift.event.service_at - timedelta(hours=2))
    end = factory.LazyAttribute(lambda shift: shift.start + timedelta(hours=5))
    hourly_rate = Decimal(20)
