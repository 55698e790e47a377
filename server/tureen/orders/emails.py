"""The emails and notifications of a request's submission, approval and decline."""

from collections.abc import Callable, Iterable

from django.utils import translation
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from tureen.accounts.models import User
from tureen.core.formats import format_date_time, format_list, format_money, format_number
from tureen.core.links import build_public_url
from tureen.core.text import omit_empty_values
from tureen.mail.content import EmailContent, EmailLink
from tureen.mail.services import enqueue_email
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users
from tureen.orders.models import QuoteRequest

ContentBuilder = Callable[[QuoteRequest], EmailContent]


def email_contact(quote_request: QuoteRequest, build_content: ContentBuilder) -> None:
    if not quote_request.contact_email:
        return
    with translation.override(quote_request.booker.locale if quote_request.booker else quote_request.language):
        enqueue_email(
            recipients=[quote_request.contact_email],
            content=build_content(quote_request),
            sender=quote_request.business.email_sender,
        )


def notify_management(quote_request: QuoteRequest, users: Iterable[User]) -> None:
    notify_users(
        business=quote_request.business,
        users=users,
        kind=Notification.Kind.REQUEST_RECEIVED,
        target_id=quote_request.id,
        build_content=lambda: build_new_request_content(quote_request),
    )


def notify_booker(quote_request: QuoteRequest, build_content: ContentBuilder) -> None:
    if quote_request.booker:
        notify_users(
            business=quote_request.business,
            users=[quote_request.booker],
            kind=Notification.Kind.REQUEST_DECIDED,
            target_id=quote_request.id,
            build_content=lambda: build_content(quote_request),
            should_email=False,
        )


def build_new_request_content(quote_request: QuoteRequest) -> EmailContent:
    heading = _("New request for %(client)s") % {"client": quote_request.end_client}
    summary = ngettext(
        "%(package)s for %(count)d guest on %(date)s.",
        "%(package)s for %(count)d guests on %(date)s.",
        quote_request.headcount,
    ) % {
        "package": quote_request.package.name,
        "count": quote_request.headcount,
        "date": format_service_time(quote_request),
    }
    return EmailContent(
        subject=heading,
        heading=heading,
        paragraphs=[summary, _("Open Requests in Tureen to approve or decline it.")],
        details=build_details(quote_request),
    )


def build_pending_content(quote_request: QuoteRequest) -> EmailContent:
    return EmailContent(
        subject=_("Your request %(number)s is pending approval") % {"number": quote_request.number},
        heading=_("Sent and pending approval"),
        paragraphs=[
            _("Thank you for your request. We’ll check the date and the menu, then get back to you."),
            _("Nothing is booked or charged yet."),
        ],
        details=build_details(quote_request),
    )


def build_approved_content(quote_request: QuoteRequest) -> EmailContent:
    heading = _("Your request %(number)s was approved") % {"number": quote_request.number}
    message = _("A proposal for %(client)s will follow.") % {"client": quote_request.end_client}
    return EmailContent(subject=heading, heading=heading, paragraphs=[message])


def build_declined_content(quote_request: QuoteRequest) -> EmailContent:
    heading = _("Your request %(number)s was declined") % {"number": quote_request.number}
    apology = _("We’re sorry, we can’t cater for %(client)s on %(date)s.") % {
        "client": quote_request.end_client,
        "date": format_service_time(quote_request),
    }
    order_url = build_public_url("order_page", quote_request.business.order_slug)
    return EmailContent(
        subject=heading,
        heading=heading,
        paragraphs=[apology],
        note=quote_request.decline_reason,
        # A request from the order page has no booker, so it would be missing from a booker's events.
        link=None if quote_request.booker else EmailLink(_("Send another request"), order_url),
        footnote=_("Nothing has been booked or charged."),
    )


def format_service_time(quote_request: QuoteRequest) -> str:
    return format_date_time(quote_request.service_at, quote_request.business)


def build_details(quote_request: QuoteRequest) -> list[tuple[str, str]]:
    business = quote_request.business
    total_label = _("Estimated total with %(tax)s") % {"tax": business.tax_label}
    details = [
        (_("Event for"), quote_request.end_client),
        (_("Date"), format_service_time(quote_request)),
        (_("Venue"), quote_request.venue),
        (_("Package"), quote_request.package.name),
        (_("Menu"), format_list(list(quote_request.dishes.values_list("recipe__name", flat=True)))),
        (_("Guests"), format_number(quote_request.headcount, business)),
        (_("Allergies and dietary needs"), quote_request.dietary),
        (total_label, format_money(quote_request.totals.gross, business)),
    ]
    return omit_empty_values(details)
