import pytest

from tureen.crm.models import Lead
from tureen.crm.tests.factories import LeadFactory
from tureen.events.tests.factories import EventFactory


@pytest.fixture
def event(business):
    return EventFactory(business=business, lead=LeadFactory(business=business), headcount=40, price_per_head=42)


def test_lead_value_follows_the_headcount(event, owner_api):
    owner_api.patch(f"/api/v1/events/{event.id}", {"headcount": 46})
    assert Lead.objects.get().value == 1932


def test_lead_value_includes_an_extra_charge(event, owner_api):
    charge = {"eventId": event.id, "label": "Wine", "quantity": "1", "unitPrice": "20", "taxCategory": "standard"}
    owner_api.post("/api/v1/event-charges", charge)
    assert Lead.objects.get().value == 1700
