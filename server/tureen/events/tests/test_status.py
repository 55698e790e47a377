import pytest

from tests.support.queries import count_queries
from tureen.crm.tests.factories import LeadFactory
from tureen.events.models import Event
from tureen.events.status import advance_status
from tureen.events.tests.factories import EventFactory


@pytest.mark.parametrize(
    ("status", "expected_targets"),
    [
        ("draft", ["quoted", "contracted", "confirmed", "cancelled"]),
        ("quoted", ["contracted", "confirmed", "cancelled"]),
        ("contracted", ["confirmed", "cancelled"]),
        ("confirmed", ["completed", "cancelled"]),
        ("completed", []),
        ("cancelled", []),
    ],
)
def test_status_advances_only_to_allowed_targets(business, status, expected_targets):
    targets = [
        target
        for target in list(Event.Status)[1:]
        if advance_status(event=EventFactory(business=business, status=status), status=target, user=None)
    ]
    assert targets == expected_targets


def test_refused_transition_logs_nothing(business):
    event = EventFactory(business=business, status="confirmed")
    advance_status(event=event, status=Event.Status.QUOTED, user=None)
    assert not event.activities.exists()


@pytest.mark.parametrize(
    ("status", "expected_stage"), [("quoted", "quoted"), ("confirmed", "won"), ("cancelled", "lost")]
)
def test_transition_moves_the_lead(business, status, expected_stage):
    lead = LeadFactory(business=business)
    advance_status(event=EventFactory(business=business, lead=lead), status=status, user=None)
    lead.refresh_from_db()
    assert lead.stage == expected_stage


def test_transition_lists_the_lead_first_in_its_stage(business, owner_api):
    moved_lead, won_lead = LeadFactory(business=business), LeadFactory(business=business, stage="won")
    advance_status(event=EventFactory(business=business, lead=moved_lead), status="confirmed", user=None)
    leads = owner_api.get("/api/v1/leads?stage=won").json()["results"]
    assert [lead["id"] for lead in leads] == [str(moved_lead.id), str(won_lead.id)]


def test_activity_lists_the_newest_transition_first(owner, owner_api):
    event = EventFactory(business=owner.business)
    advance_status(event=event, status=Event.Status.CONTRACTED, user=None)
    advance_status(event=event, status=Event.Status.CONFIRMED, user=owner)
    rows = owner_api.get("/api/v1/event-activities", {"eventId": event.id}).json()["results"]
    assert [(row["newValue"], row["userName"]) for row in rows] == [("confirmed", owner.name), ("contracted", None)]


def test_activity_of_another_business_is_hidden(other_business, owner_api):
    event = EventFactory(business=other_business)
    advance_status(event=event, status=Event.Status.QUOTED, user=None)
    assert owner_api.get("/api/v1/event-activities", {"eventId": event.id}).json()["results"] == []


def test_activity_query_count_does_not_grow_with_rows(owner, owner_api):
    event = EventFactory(business=owner.business)
    query_counts = set()
    for status in ("quoted", "contracted", "confirmed"):
        advance_status(event=event, status=status, user=owner)
        query_counts.add(count_queries(lambda: owner_api.get("/api/v1/event-activities", {"eventId": event.id})))
    assert len(query_counts) == 1
