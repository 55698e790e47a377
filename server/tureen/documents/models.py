from django.contrib.postgres.fields import ArrayField
from django.db import models

from tureen.accounts.models import BusinessOwnedModel, User
from tureen.events.models import Event
from tureen.mail.models import OutgoingEmail


class Document(BusinessOwnedModel):
    """One version of a document. It renders from current data until `pdf` is stored, and never changes afterwards."""

    class Kind(models.TextChoices):
        PROPOSAL = "proposal"
        CONTRACT = "contract"
        BEO = "beo"
        RUN_SHEET = "runsheet"
        INVOICE = "invoice"

    class Status(models.TextChoices):
        DRAFT = "draft"
        SENT = "sent"
        VIEWED = "viewed"
        SIGNED = "signed"

    event = models.ForeignKey(Event, on_delete=models.RESTRICT, related_name="documents")
    kind = models.CharField(max_length=10, choices=Kind)
    version = models.PositiveIntegerField(default=1)
    status = models.CharField(max_length=10, choices=Status, default=Status.DRAFT)
    note = models.TextField(max_length=2000, blank=True)
    pdf = models.FileField(upload_to="documents/", blank=True)
    pdf_sha256 = models.CharField(max_length=64, blank=True)
    recipients = ArrayField(models.EmailField(), default=list)
    email = models.OneToOneField(
        OutgoingEmail, null=True, on_delete=models.RESTRICT, related_name="document", help_text="The latest send."
    )
    sent_by = models.ForeignKey(User, null=True, on_delete=models.RESTRICT, related_name="+")
    sent_at = models.DateTimeField(null=True)
    viewed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["event", "kind", "version"], name="document_version_unique")]
