"""Sign-up and password reset. No account exists, and no password is chosen, until the emailed link is used."""

from typing import Any

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from tureen.accounts.business.services import create_business
from tureen.accounts.links import LinkExpiredError, consume_link, create_link_url
from tureen.accounts.models import AccountLink, Role, User
from tureen.accounts.sign_in.tokens import revoke_tokens
from tureen.core.links import build_public_url
from tureen.mail.content import EmailContent, EmailLink
from tureen.mail.services import PRIORITY_URGENT, enqueue_email


def send_link_email(*, email: str, title: str, message: str, link: EmailLink) -> None:
    footnote = _("If this wasn’t you, you can ignore this email.")
    content = EmailContent(subject=title, heading=title, paragraphs=[message], link=link, footnote=footnote)
    enqueue_email(recipients=[email], content=content, priority=PRIORITY_URGENT)


@transaction.atomic
def start_sign_up(*, email: str, owner_name: str, business_attributes: dict[str, Any]) -> None:
    """Send one email whether or not `email` is registered, so that only its recipient learns which is the case."""
    if User.objects.filter(email=email, email_verified_at__isnull=False).exists():
        send_link_email(
            email=email,
            title=_("You already have a Tureen account"),
            message=_("Sign in with this address in the app. To set up another business, use a different address."),
            link=EmailLink(_("Reset your password"), build_public_url("password_reset")),
        )
        return
    details = {"owner_name": owner_name, "business": business_attributes}
    url = create_link_url(purpose=AccountLink.Purpose.SIGN_UP, email=email, sign_up_details=details)
    send_link_email(
        email=email,
        title=_("Confirm your email"),
        message=_("Confirm this address and choose your password. The link works once and expires in 24 hours."),
        link=EmailLink(_("Confirm your email"), url),
    )


@transaction.atomic
def complete_sign_up(*, link: AccountLink, password: str) -> None:
    consume_link(link)
    # An invitation that was never accepted does not reserve the address.
    User.objects.filter(email=link.email, email_verified_at=None).delete()
    business = create_business(contact_email=link.email, **link.sign_up_details["business"])
    User.objects.create(
        business=business,
        role=Role.OWNER,
        name=link.sign_up_details["owner_name"],
        email=link.email,
        locale=business.locale,
        password=make_password(password),
        email_verified_at=timezone.now(),
    )


@transaction.atomic
def start_password_reset(*, email: str) -> None:
    if User.objects.filter(email=email, is_active=True).exists():
        url = create_link_url(purpose=AccountLink.Purpose.PASSWORD_RESET, email=email)
        send_link_email(
            email=email,
            title=_("Reset your password"),
            message=_("Choose a new password for Tureen. The link works once and expires in one hour."),
            link=EmailLink(_("Choose a new password"), url),
        )


def get_link_user(link: AccountLink) -> User:
    user = User.objects.select_related("business").filter(email=link.email, is_active=True).first()
    if user is None:
        raise LinkExpiredError(f"link id={link.id} has no active user")
    return user


@transaction.atomic
def set_password(*, link: AccountLink, password: str) -> None:
    """Complete a password reset or an invitation, and sign the user out on every device."""
    consume_link(link)
    user = get_link_user(link)
    user.set_password(password)
    user.email_verified_at = user.email_verified_at or timezone.now()
    user.save(update_fields=["password", "email_verified_at"])
    revoke_tokens(user=user)
