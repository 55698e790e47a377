"""An SMTP backend that sends a message to all of its recipients or to none.

smtplib sends to the recipients that the server accepts, and Django discards its report of the refused ones.
"""

import smtplib
from collections.abc import Sequence

from django.core.mail.backends import smtp

ACCEPTED_RECIPIENT_CODES = (250, 251)


class AllRecipientsSMTP(smtplib.SMTP):
    def rcpt(self, recip: str, options: Sequence[str] = ()) -> tuple[int, bytes]:
        reply = super().rcpt(recip, options)
        if reply[0] not in ACCEPTED_RECIPIENT_CODES:
            raise smtplib.SMTPRecipientsRefused({recip: reply})
        return reply


class AllRecipientsSMTPSSL(AllRecipientsSMTP, smtplib.SMTP_SSL):
    pass


class EmailBackend(smtp.EmailBackend):
    @property
    def connection_class(self) -> type[smtplib.SMTP]:
        return AllRecipientsSMTPSSL if self.use_ssl else AllRecipientsSMTP
