import pytest

from tureen.events.tests.factories import EventFactory


@pytest.fixture
def event(business):
    return EventFactory(business=business)
