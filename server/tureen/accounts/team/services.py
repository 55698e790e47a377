from datetime import timedelta
from typing import Any

from django.contrib.auth.hashers import make_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.business.services import lock_business
from tureen.accounts.links import create_link_url, list_links
from tureen.accounts.models import MANAGEMENT_ROLES, AccountLink, Role, User
from tureen.accounts.selectors import list_management_users
from tureen.accounts.sign_in.tokens import revoke_tokens
from tureen.accounts.signals import member_deactivated
from tureen.core.errors import DomainError
from tureen.core.rate_limits import RateLimit, enforce_rate_limit
from tureen.core.row_updates import save_fields
from tureen.mail.content import EmailContent, EmailLink
from tureen.mail.services import enqueue_email

RECIPIENT_LIMIT = RateLimit("invitation_per_recipient", max_count=5, window=timedelta(minutes=15))


class OwnerRequiredError(DomainError):
    code = "owner_required"
    status_code = 403
    user_message = gettext_lazy("Only an owner can manage owners and managers.")


class LastOwnerError(DomainError):
    code = "last_owner"
    user_message = gettext_lazy("A business needs at least one owner. Make someone else an owner first.")


class InvitationNotPendingError(DomainError):
    code = "invitation_not_pending"
    user_message = gettext_lazy("This person has no open invitation.")


def can_manage_role(actor: User, role: str) -> bool:
    return actor.role == Role.OWNER or role not in MANAGEMENT_ROLES


def require_manageable_role(actor: User, role: str) -> None:
    if not can_manage_role(actor, role):
        raise OwnerRequiredError(f"actor role={actor.role} cannot manage role={role}")


def require_other_owner(member: User) -> None:
    other_owners = list_management_users(business=member.business).filter(role=Role.OWNER).exclude(id=member.id)
    if member.role == Role.OWNER and not other_owners.exists():
        raise LastOwnerError(f"user id={member.id} is the only active owner")


def require_pending_invitation(member: User) -> None:
    if member.status != User.Status.INVITED:
        raise InvitationNotPendingError(f"user id={member.id} has status={member.status}")


def lock_member(*, actor: User, member: User) -> User:
    """Reload `member` and authorize `actor`. The business row's lock stops two owners from removing each other."""
    lock_business(business_id=member.business_id)
    member = User.objects.select_for_update(no_key=True).get(id=member.id)
    require_manageable_role(actor, member.role)
    return member


def send_invitation(*, actor: User, member: User) -> None:
    enforce_rate_limit(RECIPIENT_LIMIT, member.email)
    list_links(email=member.email).filter(purpose=AccountLink.Purpose.INVITATION).delete()
    url = create_link_url(purpose=AccountLink.Purpose.INVITATION, email=member.email)
    names = {"inviter": actor.name, "business": actor.business.name}
    with translation.override(member.locale):
        if member.role == Role.BOOKER:
            introduction = _("%(inviter)s has invited you to request and track events with %(business)s.") % names
        else:
            introduction = _("%(inviter)s has invited you to join the team at %(business)s.") % names
        title = _("Join %(business)s on Tureen") % names
        content = EmailContent(
            subject=title,
            heading=title,
            paragraphs=[introduction],
            link=EmailLink(_("Accept the invitation"), url),
            footnote=_("This link works once and expires in 7 days."),
        )
        enqueue_email(recipients=[member.email], content=content, sender=actor.business.email_sender)


@transaction.atomic
def invite_member(*, actor: User, email: str, role: str, **attributes: Any) -> User:
    require_manageable_role(actor, role)
    defaults = {"business": actor.business, "role": role, "locale": actor.locale, "password": make_password(None)}
    member, is_created = User.objects.get_or_create(email=email.lower(), defaults={**defaults, **attributes})
    if not is_created:
        raise ValidationError({"email": _("This address already has a Tureen account or an invitation.")})
    send_invitation(actor=actor, member=member)
    return member


@transaction.atomic
def resend_invitation(*, actor: User, member: User) -> None:
    member = lock_member(actor=actor, member=member)
    require_pending_invitation(member)
    send_invitation(actor=actor, member=member)


@transaction.atomic
def cancel_invitation(*, actor: User, member: User) -> None:
    member = lock_member(actor=actor, member=member)
    require_pending_invitation(member)
    list_links(email=member.email).exclude(purpose=AccountLink.Purpose.SIGN_UP).delete()
    member.delete()


@transaction.atomic
def update_member(*, actor: User, member: User, changes: dict[str, Any]) -> User:
    member = lock_member(actor=actor, member=member)
    new_role = changes.get("role", member.role)
    if new_role != member.role:
        require_manageable_role(actor, new_role)
        require_other_owner(member)
        if Role.BOOKER in (new_role, member.role):
            raise ValidationError({"role": _("Bookers and staff need separate accounts.")})
    save_fields(member, changes)
    return member


@transaction.atomic
def deactivate_member(*, actor: User, member: User) -> User:
    member = update_member(actor=actor, member=member, changes={"is_active": False})
    require_other_owner(member)
    revoke_tokens(user=member)
    member_deactivated.send(sender=User, member=member)
    return member
