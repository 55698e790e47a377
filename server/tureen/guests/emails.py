from django.utils.translation import gettext as _

from tureen.core.formats import format_date_time
from tureen.core.text import omit_empty_values
from tureen.events.models import Event
from tureen.guests.models import Guest
from tureen.mail.content import EmailContent, EmailLink


def list_event_details(event: Event) -> list[tuple[str, str]]:
    details = [(_("Date"), format_date_time(event.service_at, event.business)), (_("Venue"), event.venue)]
    return omit_empty_values(details)


def build_invitation_email(event: Event, guest: Guest, *, is_reminder: bool) -> EmailContent:
    template = _("Reminder: please reply for %(event)s") if is_reminder else _("You’re invited: %(event)s")
    heading = template % {"event": event.title}
    return EmailContent(
        subject=heading,
        heading=heading,
        paragraphs=[_("Tell us whether you can come, and about any allergies or dietary needs.")],
        details=[(_("Guest"), guest.name), *list_event_details(event)],
        link=EmailLink(_("Reply to the invitation"), guest.rsvp_url),
        footnote=_("This link is personal. Anyone who has it can see and change your answer."),
    )


def build_confirmation_email(event: Event, guest: Guest) -> EmailContent:
    """Nothing that was typed on the public form is included, because the address is unverified."""
    return EmailContent(
        subject=_("Your answer for %(event)s") % {"event": event.title},
        heading=event.title,
        paragraphs=[_("Thank you, we have your answer.")],
        details=list_event_details(event),
        link=EmailLink(_("Change your answer"), guest.rsvp_url),
        footnote=_("This link is personal. Anyone who has it can see and change your answer."),
    )
