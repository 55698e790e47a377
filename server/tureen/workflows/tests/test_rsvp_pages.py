from datetime import timedelta

import pytest
from django.test import Client
from django.urls import reverse
from django.utils import timezone

from tests.support.concurrency import run_concurrently
from tests.support.jobs import run_queued_jobs
from tureen.events.models import Event
from tureen.guests.models import MAX_GUESTS_PER_EVENT, Guest
from tureen.guests.tests.factories import GuestFactory, add_dish, create_guests
from tureen.mail.models import OutgoingEmail
from tureen.workflows.rsvp.pages import CONFIRMATION_EMAIL_LIMIT, PERSONAL_LINK_LIMIT


@pytest.fixture
def hake(event):
    return add_dish(event, "Miso hake", ["fish", "sesame"], is_meal_choice=True)


@pytest.fixture
def shared_url(event):
    return reverse("event_rsvp_page", args=[event.rsvp_token])


@pytest.fixture
def fill_form(client, shared_url, hake):
    def build_form_data(**overrides):
        submission_key = client.get(shared_url).context["form"]["submission_key"].value()
        answer = {"name": "Ann Lee", "email": "ann@guest.example", "rsvp": "yes", "meal": hake.id, "dietary": ""}
        return {"submission_key": submission_key, **answer, **overrides}

    return build_form_data


def test_page_shows_the_allergens_of_a_dish(client, shared_url, hake):
    assert "Contains: Fish and Sesame" in client.get(shared_url).text


def test_page_marks_unverified_allergens(client, event, shared_url):
    add_dish(event, "Soup", is_verified=False)
    html = client.get(shared_url).text
    assert "Allergens not verified" in html
    assert "No allergens listed" not in html


def test_shared_link_records_the_answer(client, shared_url, fill_form, hake):
    response = client.post(shared_url, fill_form(dietary="no kiwi"))
    guest = Guest.objects.get()
    assert (guest.name, guest.rsvp, guest.meal_recipe, guest.dietary) == ("Ann Lee", "yes", hake, "no kiwi")
    assert guest.rsvp_url.endswith(response.url)


def test_double_submit_makes_one_guest_and_one_email(concurrent_db, shared_url, fill_form, mailoutbox):
    form_data = fill_form()
    run_concurrently([lambda: Client().post(shared_url, form_data)] * 4)
    run_queued_jobs()
    assert [Guest.objects.get().rsvp_url in email.body for email in mailoutbox] == [True]


def test_form_reused_for_a_second_person_makes_a_second_guest(client, shared_url, fill_form):
    form_data = fill_form(dietary="no nuts")
    client.post(shared_url, form_data)
    client.post(shared_url, {**form_data, "name": "Ben Lee", "dietary": ""})
    assert sorted(Guest.objects.values_list("name", "dietary")) == [("Ann Lee", "no nuts"), ("Ben Lee", "")]


def test_same_name_and_email_neither_reveal_nor_overwrite_an_answer(client, shared_url, fill_form):
    client.post(shared_url, fill_form(dietary="private condition"))
    first_guest = Guest.objects.get()
    html = client.post(shared_url, fill_form(rsvp="no"), follow=True).text
    first_guest.refresh_from_db()
    assert (first_guest.rsvp, first_guest.dietary) == ("yes", "private condition")
    assert first_guest.dietary not in html
    assert first_guest.token not in html


def test_get_never_answers(client, event):
    client.get(GuestFactory(event=event).rsvp_url, {"rsvp": "yes"})
    assert Guest.objects.get().rsvp == "invited"


def test_personal_link_changes_the_answer(client, event, hake):
    client.post(GuestFactory(event=event, rsvp="yes", meal_recipe=hake).rsvp_url, {"rsvp": "no", "meal": hake.id})
    assert list(Guest.objects.values_list("rsvp", "meal_recipe")) == [("no", None)]


def test_guest_is_warned_about_their_own_meal(client, shared_url, fill_form):
    assert "Please check your choice" in client.post(shared_url, fill_form(dietary="tahini"), follow=True).text


def test_guest_is_warned_about_a_dish_that_is_served_to_everyone(client, event, shared_url, fill_form):
    add_dish(event, "Almond tart", ["tree_nut"])
    html = client.post(shared_url, fill_form(dietary="no nuts"), follow=True).text
    assert 'served to everyone: <bdi dir="ltr">Almond tart</bdi>' in html


def test_invalid_meal_keeps_the_escaped_input(client, event, shared_url, fill_form):
    response = client.post(shared_url, fill_form(meal=add_dish(event, "Bread").id, dietary="<b>nuts</b>"))
    assert list(response.context["form"].errors) == ["meal"]
    assert "&lt;b&gt;nuts&lt;/b&gt;" in response.text


@pytest.mark.parametrize(("note", "expected_count"), [("x\r\n" * 249 + "xx", 1), ("x" * 501, 0)], ids=["500", "501"])
def test_note_limit_counts_a_line_break_once(client, shared_url, fill_form, note, expected_count):
    client.post(shared_url, fill_form(dietary=note))
    assert Guest.objects.count() == expected_count


@pytest.mark.parametrize(
    ("status", "day_offset", "expected_text"),
    [("cancelled", 3, "has been cancelled"), ("completed", 3, "have closed"), ("confirmed", -2, "have closed")],
)
def test_closed_event_refuses_answers(client, shared_url, fill_form, status, day_offset, expected_text):
    form_data = fill_form()
    Event.objects.update(status=status, service_at=timezone.now() + timedelta(days=day_offset))
    response = client.post(shared_url, form_data)
    assert (response.status_code, expected_text in response.text, Guest.objects.count()) == (410, True, 0)


def test_replacing_the_shared_link_keeps_personal_links(client, owner_api, event, shared_url):
    guest = GuestFactory(event=event)
    new_url = owner_api.post(f"/api/v1/events/{event.id}/rsvp-link/replace").json()["url"]
    assert [client.get(url).status_code for url in (shared_url, new_url, guest.rsvp_url)] == [404, 200, 200]


def test_replacing_a_personal_link_revokes_it(client, owner_api, event):
    guest = GuestFactory(event=event)
    new_url = owner_api.post(f"/api/v1/guests/{guest.id}/link/replace").json()["url"]
    assert [client.get(url).status_code for url in (guest.rsvp_url, new_url)] == [404, 200]


def test_concurrent_answers_stop_at_the_guest_limit(concurrent_db, event, shared_url, fill_form):
    create_guests(event, MAX_GUESTS_PER_EVENT - 2)
    submissions = [fill_form() for _ in range(5)]
    responses = run_concurrently([lambda data=data: Client().post(shared_url, data) for data in submissions])
    assert sorted(response.status_code for response in responses) == [302, 302, 422, 422, 422]


def test_personal_link_is_rate_limited_and_keeps_the_input(client, event):
    url = GuestFactory(event=event).rsvp_url
    for index in range(PERSONAL_LINK_LIMIT.max_count + 1):
        response = client.post(url, {"rsvp": "yes", "dietary": f"note {index}"})
    assert (response.status_code, f"note {index}" in response.text) == (429, True)


def test_confirmation_limit_does_not_refuse_answers(client, shared_url, fill_form):
    email_limit = CONFIRMATION_EMAIL_LIMIT.max_count
    for _ in range(email_limit + 1):
        client.post(shared_url, fill_form())
    assert (Guest.objects.count(), OutgoingEmail.objects.count()) == (email_limit + 1, email_limit)
