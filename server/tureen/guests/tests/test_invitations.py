from datetime import timedelta

import pytest
from django.utils import timezone
from procrastinate.contrib.django.models import ProcrastinateJob

from tests.support.jobs import run_queued_jobs
from tureen.events.models import Event
from tureen.guests.models import Guest
from tureen.guests.tests.factories import GuestFactory, create_guests
from tureen.mail.services import PRIORITY_BULK


@pytest.fixture
def guest(event):
    return GuestFactory(event=event, email="ann@guest.example")


@pytest.fixture
def send_emails(owner_api, event):
    return lambda kind: owner_api.post(f"/api/v1/events/{event.id}/guest-{kind}").json()


def test_invitation_carries_the_personal_link(guest, send_emails, mailoutbox):
    send_emails("invitations")
    run_queued_jobs()
    assert [(email.to, guest.rsvp_url in email.body) for email in mailoutbox] == [([guest.email], True)]


def test_guests_with_an_answer_or_without_an_email_are_not_invited(event, send_emails):
    GuestFactory(event=event)
    GuestFactory(event=event, email="ben@guest.example", rsvp="yes")
    assert send_emails("invitations") == {"guestCount": 0}


def test_guest_is_invited_once(guest, send_emails):
    assert [send_emails("invitations")["guestCount"] for _ in range(2)] == [1, 0]


def test_reminder_needs_an_invitation(guest, send_emails):
    assert send_emails("reminders") == {"guestCount": 0}


def test_guest_is_reminded_once_in_24_hours(guest, send_emails):
    send_emails("invitations")
    counts = [send_emails("reminders")["guestCount"] for _ in range(2)]
    Guest.objects.update(reminded_at=timezone.now() - timedelta(hours=25))
    assert [*counts, send_emails("reminders")["guestCount"]] == [1, 0, 1]


def test_long_list_is_split_into_bulk_jobs(event, send_emails):
    create_guests(event, 250, email="household@guest.example")
    send_emails("invitations")
    jobs = ProcrastinateJob.objects.order_by("id")
    assert [(len(job.args["guest_ids"]), job.priority) for job in jobs] == [(n, PRIORITY_BULK) for n in (100, 100, 50)]


def test_cancelled_event_refuses_invitations(guest, send_emails):
    Event.objects.update(status=Event.Status.CANCELLED)
    assert send_emails("invitations")["code"] == "rsvp_closed"


def test_single_invitation_needs_an_email(event, owner_api):
    response = owner_api.post(f"/api/v1/guests/{GuestFactory(event=event).id}/invitation")
    assert response.json()["code"] == "missing_guest_email"
