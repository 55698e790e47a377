from django.urls import path

from tureen.workflows.rsvp.pages import serve_event_rsvp_page, serve_guest_rsvp_page

urlpatterns = [
    path("rsvp/<slug:token>", serve_event_rsvp_page, name="event_rsvp_page"),
    path("rsvp/guest/<slug:token>", serve_guest_rsvp_page, name="guest_rsvp_page"),
]
