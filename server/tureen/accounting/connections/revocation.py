from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _

from tureen.accounting.errors import ReconnectRequiredError, describe_error
from tureen.accounting.models import AccountingConnection
from tureen.accounts.models import Role
from tureen.accounts.selectors import list_management_users
from tureen.mail.content import EmailContent
from tureen.mail.services import enqueue_email


@contextmanager
def detect_revocation(connection: AccountingConnection) -> Iterator[None]:
    """Mark `connection` as revoked when the block raises ReconnectRequiredError, then raise the error again."""
    try:
        yield
    except ReconnectRequiredError:
        mark_revoked(connection)
        raise


@transaction.atomic
def mark_revoked(connection: AccountingConnection) -> None:
    if not AccountingConnection.objects.filter(id=connection.id, is_revoked=False).update(is_revoked=True):
        return
    for owner in list_management_users(business=connection.business).filter(role=Role.OWNER):
        with translation.override(owner.locale):
            subject = _("Reconnect %(provider)s") % {"provider": connection.provider_name}
            message = describe_error(ReconnectRequiredError.code, connection.provider, {})
            content = EmailContent(subject=subject, heading=subject, paragraphs=[message])
            enqueue_email(recipients=[owner.email], content=content)
