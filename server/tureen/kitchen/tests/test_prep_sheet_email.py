from datetime import UTC, date, datetime, time, timedelta

import icalendar
import pytest
from django.core import mail
from django.core.files.storage import default_storage

from tests.support.clients import create_api_client
from tests.support.jobs import run_queued_jobs
from tureen.accounts.tests.factories import UserFactory
from tureen.core.local_time import convert_to_utc
from tureen.events.tests.factories import EventFactory
from tureen.kitchen.planning import sync_prep_tasks
from tureen.kitchen.tests.factories import create_prep_task
from tureen.mail.models import OutgoingEmail


def email_users(api, users):
    response = api.post("/api/v1/prep-sheet/email", {"userIds": [user.id for user in users]})
    run_queued_jobs()
    return response


def read_calendar_entry(row):
    """Parse the newest email as it is transmitted, and return the calendar entry of a task or an event."""
    [part] = [part for part in mail.outbox[-1].message().walk() if part.get_content_type() == "text/calendar"]
    calendar = icalendar.Calendar.from_ical(part.get_payload(decode=True))
    [entry] = [entry for entry in calendar.events if entry["uid"] == str(row.id)]
    return entry


def test_each_user_gets_the_pdf_and_the_calendar_file(event, owner_api, crew, manager):
    create_prep_task(event)
    email_users(owner_api, [crew, manager])
    file_names = {message.to[0]: [file.filename for file in message.attachments] for message in mail.outbox}
    assert file_names == {user.email: ["prep-sheet.pdf", "prep-plan.ics"] for user in (crew, manager)}


def test_calendar_keeps_the_instant_and_texts_of_a_service(db, clock):
    clock.move_to(datetime(2027, 3, 26, tzinfo=UTC))
    note = "يرجى تجنب المكسرات، والسمسم؛ في جميع الأطباق. " * 10 + "\nشكرًا"
    event = EventFactory(
        business__time_zone="Europe/Berlin",
        service_at=convert_to_utc(date(2027, 3, 28), time(12), "Europe/Berlin"),
        venue="Barn 2, Mill Rd; rear",
        dietary_notes=note,
    )
    create_prep_task(event)
    owner = UserFactory(business=event.business)
    email_users(create_api_client(owner), [owner])
    entry = read_calendar_entry(event)
    assert entry.start == datetime(2027, 3, 28, 10, tzinfo=UTC)
    assert (entry["location"], entry["description"]) == ("Barn 2, Mill Rd; rear", note)


def test_second_calendar_updates_the_entry_of_a_moved_task(event, owner_api, crew):
    task = create_prep_task(event)
    email_users(owner_api, [crew])
    first_entry = read_calendar_entry(task)
    event.service_at += timedelta(hours=1)
    sync_prep_tasks(event=event)
    email_users(owner_api, [crew])
    second_entry = read_calendar_entry(task)
    assert second_entry["sequence"] > first_entry["sequence"]
    assert second_entry.start == first_entry.start + timedelta(hours=1)


def test_task_of_an_unconfirmed_event_is_tentative(event, owner_api, crew):
    task = create_prep_task(event)
    email_users(owner_api, [crew])
    assert read_calendar_entry(task)["status"] == "TENTATIVE"


def test_stored_files_are_deleted_after_delivery(owner_api, crew, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        email_users(owner_api, [crew])
    attachments = OutgoingEmail.objects.get().attachments
    assert [default_storage.exists(attachment["storage_name"]) for attachment in attachments] == [False, False]


@pytest.mark.parametrize("user_attributes", [{"role": "booker"}, {"is_active": False}])
def test_recipient_must_be_active_staff(business, owner_api, user_attributes):
    assert email_users(owner_api, [UserFactory(business=business, **user_attributes)]).status_code == 422


def test_recipient_must_belong_to_the_business(other_business, owner_api):
    assert email_users(owner_api, [UserFactory(business=other_business)]).status_code == 422


def test_recipients_past_the_limit_are_refused(business, owner_api):
    assert "20" in email_users(owner_api, UserFactory.create_batch(21, business=business)).json()["message"]


def test_second_calendar_cancels_the_entries_of_a_cancelled_event(event, owner_api, crew):
    task = create_prep_task(event)
    email_users(owner_api, [crew])
    owner_api.post(f"/api/v1/events/{event.id}/cancel", {"reason": "Storm"})
    email_users(owner_api, [crew])
    assert [read_calendar_entry(row)["status"] for row in (task, event)] == ["CANCELLED", "CANCELLED"]


def test_cancelled_entry_goes_only_to_users_who_received_it(event, owner_api, crew, manager):
    create_prep_task(event)
    email_users(owner_api, [crew])
    event.prep_tasks.all().delete()
    email_users(owner_api, [manager])
    assert "VEVENT" not in mail.outbox[-1].attachments[1].content
