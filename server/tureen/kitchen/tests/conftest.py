from datetime import UTC, datetime

import pytest

from tureen.events.tests.factories import EventFactory


@pytest.fixture
def event(business):
    """Served on Thursday at noon. Dublin is on UTC in January."""
    return EventFactory(business=business, service_at=datetime(2027, 1, 14, 12, tzinfo=UTC))
