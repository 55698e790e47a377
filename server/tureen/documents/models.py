from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.translation import gettext_lazy as _

from tureen.accounts.models import BusinessOwnedModel, User
from tureen.events.models import Event
from tureen.mail.models import OutgoingEmail

MAX_NOTE_LENGTH = 2000
MAX_SIGNER_NAME_LENGTH = 200


class DeliveryState(models.TextChoices):
    SENDING = "sending"
    FAILED = "failed"
    UNKNOWN = "unknown"


DELIVERY_STATE_BY_EMAIL_STATUS: dict[str, DeliveryState] = {
    OutgoingEmail.Status.QUEUED: DeliveryState.SENDING,
    OutgoingEmail.Status.SENDING: DeliveryState.SENDING,
    OutgoingEmail.Status.FAILED: DeliveryState.FAILED,
    OutgoingEmail.Status.UNKNOWN: DeliveryState.UNKNOWN,
}


class Document(BusinessOwnedModel):
    """One version of a document. It renders from current data until `pdf` is stored, and never changes afterwards."""

    class Kind(models.TextChoices):
        PROPOSAL = "proposal", _("Proposal")
        CONTRACT = "contract", _("Contract")
        BEO = "beo", _("Banquet event order")
        RUN_SHEET = "runsheet", _("Run sheet")
        INVOICE = "invoice", _("Invoice")

    class Status(models.TextChoices):
        DRAFT = "draft"
        SENT = "sent"
        VIEWED = "viewed"
        SIGNED = "signed"

    QUOTE_KINDS = (Kind.PROPOSAL, Kind.CONTRACT)
    CLIENT_KINDS = (*QUOTE_KINDS, Kind.INVOICE)
    TEAM_KINDS = (Kind.BEO, Kind.RUN_SHEET)
    VERSIONED_KINDS = (*QUOTE_KINDS, *TEAM_KINDS)  # An invoice is corrected by a credit note instead.

    event = models.ForeignKey(Event, on_delete=models.RESTRICT, related_name="documents")
    kind = models.CharField(max_length=10, choices=Kind)
    version = models.PositiveIntegerField(default=1)
    status = models.CharField(max_length=10, choices=Status, default=Status.DRAFT)
    note = models.TextField(max_length=MAX_NOTE_LENGTH, blank=True)

    # The snapshot, which is valid while `pdf` is stored.
    pdf = models.FileField(upload_to="documents/", blank=True)
    pdf_sha256 = models.CharField(max_length=64, blank=True)
    content_version = models.CharField(max_length=64, blank=True)
    page_count = models.PositiveIntegerField(default=0)
    title = models.CharField(max_length=200, blank=True)
    rate_totals = models.JSONField(default=list, help_text="Net and tax per rate of a proposal or contract.")

    recipients = ArrayField(models.EmailField(), default=list)
    email = models.OneToOneField(
        OutgoingEmail, null=True, on_delete=models.RESTRICT, related_name="document", help_text="The latest send."
    )
    may_have_been_sent = models.BooleanField(default=False, help_text="True once any send had an unknown outcome.")
    sent_by = models.ForeignKey(User, null=True, on_delete=models.RESTRICT, related_name="+")
    sent_at = models.DateTimeField(null=True)
    viewed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["event", "kind", "version"], name="document_version_unique")]

    @property
    def is_frozen(self) -> bool:
        return bool(self.pdf)

    @property
    def is_signed(self) -> bool:
        return self.status == self.Status.SIGNED

    @property
    def is_released(self) -> bool:
        """True if someone outside the app has, or may have, a copy."""
        return self.status != self.Status.DRAFT or self.may_have_been_sent

    @property
    def delivery_state(self) -> DeliveryState | None:
        """The state of the latest send. None if there is none or it succeeded."""
        return DELIVERY_STATE_BY_EMAIL_STATUS.get(self.email.status) if self.email else None


class DraftPdf(models.Model):
    """The last rendering of a document that is not frozen. Deleting a row loses nothing."""

    document = models.OneToOneField(Document, primary_key=True, on_delete=models.CASCADE, related_name="+")
    html_sha256 = models.CharField(max_length=64)
    content = models.BinaryField()
    page_count = models.PositiveIntegerField()


class Signature(BusinessOwnedModel):
    document = models.OneToOneField(Document, on_delete=models.RESTRICT, related_name="signature")
    signer_name = models.CharField(max_length=MAX_SIGNER_NAME_LENGTH)
    drawing = models.TextField(blank=True, help_text="A PNG data URI. Empty for a typed signature.")
    signed_at = models.DateTimeField()
    ip_address = models.TextField()
    document_sha256 = models.CharField(max_length=64, help_text="Of the PDF that was signed.")
    witness = models.ForeignKey(
        User, null=True, on_delete=models.RESTRICT, related_name="+", help_text="Null on the client's page."
    )
    pdf = models.FileField(upload_to="documents/", help_text="The signed pages followed by the evidence page.")
    page_count = models.PositiveIntegerField()
