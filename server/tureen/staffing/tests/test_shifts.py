from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from tests.support.clients import create_api_client
from tests.support.concurrency import run_concurrently
from tests.support.jobs import run_queued_jobs
from tests.support.queries import count_queries
from tests.support.responses import list_error_fields
from tureen.accounts.models import Business, Role
from tureen.accounts.tests.factories import UserFactory
from tureen.events.tests.factories import EventFactory
from tureen.notifications.models import Notification
from tureen.staffing.cascades import cancel_event_shifts, move_event_shifts
from tureen.staffing.models import Shift
from tureen.staffing.tests.factories import ShiftFactory

URL = "/api/v1/shifts"
NOW = datetime(2027, 10, 27, 9, tzinfo=UTC)
DETAILS = {"date": "2027-10-30", "startTime": "15:00", "endTime": "22:00", "hourlyRate": "20.00"}


@pytest.fixture(autouse=True)
def set_clock_before_clock_change(clock):
    clock.move_to(NOW)


def post_shift(api, event, **overrides):
    return api.post(URL, {**DETAILS, "eventId": event.id, **overrides})


def put_shift(api, **overrides):
    return api.put(f"{URL}/{Shift.objects.get().id}", {**DETAILS, **overrides})


def list_notification_kinds(user):
    return list(user.notifications.order_by("created_at").values_list("kind", flat=True))


def test_overnight_shift_counts_the_repeated_hour(owner_api, event):
    Business.objects.update(time_zone="Europe/Berlin")
    post_shift(owner_api, event, startTime="18:00", endTime="04:00")
    roster = owner_api.get(f"/api/v1/events/{event.id}/roster").json()
    assert (roster["totalHours"], roster["totalCost"]) == ("11", "220.00")


def test_unassigned_shifts_are_costed(owner_api, event):
    assert post_shift(owner_api, event, count=3).json()["totalCost"] == "420.00"


def test_rate_defaults_to_the_rate_of_the_user(business, owner_api, event):
    user = UserFactory(business=business, role=Role.CREW, hourly_rate=Decimal("18.50"))
    assert post_shift(owner_api, event, userId=user.id, hourlyRate=None).json()["shifts"][0]["hourlyRate"] == "18.50"


@pytest.mark.parametrize(
    ("field", "value"),
    [("hourlyRate", None), ("hourlyRate", "-1"), ("endTime", "15:00"), ("date", "9999-12-31"), ("count", 51)],
)
def test_invalid_value_is_reported_at_its_field(owner_api, event, field, value):
    assert list_error_fields(post_shift(owner_api, event, **{field: value})) == [field]


@pytest.mark.parametrize("user_attributes", [{"role": Role.BOOKER}, {"is_active": False}])
def test_only_active_staff_can_be_assigned(business, owner_api, event, user_attributes):
    user = UserFactory(business=business, **user_attributes)
    assert list_error_fields(post_shift(owner_api, event, userId=user.id)) == ["userId"]


def test_cancelled_event_takes_no_new_shift(business, owner_api):
    assert post_shift(owner_api, EventFactory(business=business, status="cancelled")).json()["code"] == "event_closed"


def test_completed_event_takes_a_new_shift(business, owner_api):
    assert post_shift(owner_api, EventFactory(business=business, status="completed")).status_code == 201


def test_overlap_is_refused_with_the_other_shift(owner_api, crew, event):
    post_shift(owner_api, event, userId=crew.id)
    error = post_shift(owner_api, event, userId=crew.id, startTime="21:00", endTime="23:00").json()
    assert error["code"] == "shift_overlap"
    assert "15:00 – 22:00" in error["message"]


@pytest.mark.parametrize("overrides", [{"allowOverlap": True}, {"startTime": "22:00", "endTime": "23:00"}])
def test_confirmed_overlap_and_adjacent_shift_are_saved(owner_api, crew, event, overrides):
    post_shift(owner_api, event, userId=crew.id)
    assert post_shift(owner_api, event, userId=crew.id, **overrides).status_code == 201


def test_concurrent_assignments_detect_their_overlap(concurrent_db, business, owner, crew):
    requests = [(create_api_client(owner), EventFactory(business=business)) for _ in range(2)]
    responses = run_concurrently([lambda request=request: post_shift(*request, userId=crew.id) for request in requests])
    assert sorted(response.status_code for response in responses) == [201, 409]


def test_assignment_emails_the_user(owner_api, crew, event, mailoutbox):
    post_shift(owner_api, event, userId=crew.id)
    run_queued_jobs()
    assert (mailoutbox[0].to, mailoutbox[0].subject) == ([crew.email], "You have a new shift · Awards dinner")


@pytest.mark.parametrize(
    ("changes", "expected_kinds"),
    [({"endTime": "23:00"}, ["shift_changed"]), ({"userId": None}, ["shift_cancelled"]), ({"hourlyRate": "25"}, [])],
)
def test_update_notifies_unless_only_the_rate_changed(owner_api, crew, event, changes, expected_kinds):
    post_shift(owner_api, event, userId=crew.id)
    put_shift(owner_api, **{"userId": crew.id, **changes})
    assert list_notification_kinds(crew) == ["shift_assigned", *expected_kinds]


def test_reassignment_notifies_the_new_user(owner_api, crew, manager, event):
    post_shift(owner_api, event, userId=crew.id)
    put_shift(owner_api, userId=manager.id)
    assert list_notification_kinds(manager) == ["shift_assigned"]


def test_deletion_notifies_the_user(owner_api, crew, event):
    owner_api.delete(f"{URL}/{ShiftFactory(event=event, user=crew).id}")
    assert list_notification_kinds(crew) == ["shift_cancelled"]


def test_recording_a_past_shift_notifies_nobody(owner_api, crew, event):
    response = post_shift(owner_api, event, userId=crew.id, date="2027-10-25")
    assert (response.status_code, Notification.objects.count()) == (201, 0)


def test_crew_list_only_their_own_shifts(crew_api, crew, manager, event):
    own_shift = ShiftFactory(event=event, user=crew)
    ShiftFactory(event=event, user=manager)
    assert [shift["id"] for shift in crew_api.get(URL).json()["results"]] == [str(own_shift.id)]


@pytest.mark.parametrize(("start_date", "expected_count"), [("2027-10-23", 0), ("2027-10-24", 1), ("2027-10-31", 0)])
def test_roster_covers_seven_days(owner_api, event, start_date, expected_count):
    post_shift(owner_api, event)
    assert len(owner_api.get(f"{URL}/roster?startDate={start_date}").json()["results"]) == expected_count


def test_roster_totals_cover_more_than_one_page(owner_api, event):
    post_shift(owner_api, event, count=40)
    expected_totals = {"shiftCount": 40, "unassignedCount": 40, "totalHours": "280", "totalCost": "5600.00"}
    assert owner_api.get(f"{URL}/roster-totals").json() == expected_totals


@pytest.mark.parametrize(("start_time", "has_overlap"), [("21:00", True), ("22:00", False)])
def test_roster_flags_the_overlapping_shifts_of_one_user(owner_api, crew, event, start_time, has_overlap):
    post_shift(owner_api, event, userId=crew.id)
    post_shift(owner_api, event, userId=crew.id, startTime=start_time, endTime="23:00", allowOverlap=True)
    assert [shift["hasOverlap"] for shift in owner_api.get(f"{URL}/roster").json()["results"]] == [has_overlap] * 2


def test_unassigned_shifts_do_not_overlap(owner_api, event):
    post_shift(owner_api, event, count=2)
    assert [shift["hasOverlap"] for shift in owner_api.get(f"{URL}/roster").json()["results"]] == [False, False]


@pytest.mark.parametrize("path", ["shifts", "shifts/roster", "shifts/roster-totals", "events/{id}/roster"])
def test_query_count_does_not_grow(owner_api, crew, event, path):
    url = f"/api/v1/{path.format(id=event.id)}"
    query_count = count_queries(lambda: owner_api.get(url))
    ShiftFactory.create_batch(3, event=event, user=crew)
    assert count_queries(lambda: owner_api.get(url)) == query_count


def test_cancellation_keeps_only_started_shifts(event):
    started_shift = ShiftFactory(event=event, start=NOW - timedelta(hours=1))
    ShiftFactory(event=event)
    cancel_event_shifts(event=event)
    assert list(event.shifts.all()) == [started_shift]


def test_cancellation_notifies_each_user_once(crew, event):
    ShiftFactory.create_batch(2, event=event, user=crew)
    cancel_event_shifts(event=event)
    assert list_notification_kinds(crew) == ["event_cancelled"]


def test_moved_event_moves_its_future_shifts(event):
    shift = ShiftFactory(event=event)
    move_event_shifts(event=event, offset=timedelta(days=1))
    assert event.shifts.get().end == shift.end + timedelta(days=1)


@pytest.mark.parametrize(("offset_hours", "expected_kinds"), [(19, []), (20, ["shift_overlap"])])
def test_move_notifies_management_only_of_an_overlap(business, owner, crew, event, offset_hours, expected_kinds):
    shift = ShiftFactory(event=event, user=crew)
    ShiftFactory(business=business, user=crew, start=shift.start + timedelta(days=1))
    move_event_shifts(event=event, offset=timedelta(hours=offset_hours))
    assert list_notification_kinds(owner) == expected_kinds


def test_overlap_notification_names_the_user(business, owner, crew, event):
    shift = ShiftFactory(event=event, user=crew)
    ShiftFactory(business=business, user=crew, start=shift.end)
    move_event_shifts(event=event, offset=timedelta(hours=1))
    assert crew.name in owner.notifications.get().body
