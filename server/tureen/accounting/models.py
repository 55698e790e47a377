import uuid
from datetime import datetime
from decimal import Decimal

from django.db import models
from django.utils import timezone
from encrypted_fields.fields import EncryptedTextField

from tureen.accounting.errors import PROVIDER_NAMES, describe_error
from tureen.accounting.providers.types import RecordType, RemoteRecord, TaxCode
from tureen.accounts.models import BusinessOwnedModel, User
from tureen.billing.models import Invoice
from tureen.core.models import MoneyField, generate_link_token
from tureen.crm.models import Client
from tureen.events.models import Event


class ProviderModel(BusinessOwnedModel):
    provider = models.CharField(max_length=20, choices=PROVIDER_NAMES)

    class Meta:
        abstract = True

    @property
    def provider_name(self) -> str:
        return PROVIDER_NAMES[self.provider]


class AccountingAuthorization(ProviderModel):
    """An OAuth flow that waits for its callback."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    state_token = models.CharField(max_length=40, unique=True, default=generate_link_token)


class AccountingOrganisation(ProviderModel):
    """A Xero tenant or QuickBooks company. It outlives the connection, so that reconnecting sends nothing twice."""

    remote_id = models.TextField()
    name = models.TextField()
    country = models.TextField(blank=True)
    start_date = models.DateField(null=True, help_text="Null until the mapping is saved.")
    revenue_account_id = models.TextField(blank=True, help_text="A Xero account code or a QuickBooks item ID.")
    payment_account_id = models.TextField(blank=True)
    tax_codes = models.JSONField(default=dict, help_text="The provider's tax code for each of Tureen's rates.")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["business", "provider", "remote_id"], name="accounting_organisation_unique")
        ]

    def find_tax_code(self, tax_rate: Decimal) -> TaxCode | None:
        values = self.tax_codes.get(f"{tax_rate:.3f}")
        return TaxCode(rate=tax_rate, **values) if values else None

    def set_tax_code(self, tax_rate: Decimal, tax_code: TaxCode) -> None:
        values = {"id": tax_code.id, "name": tax_code.name, "component_rates": tax_code.component_rates}
        self.tax_codes[f"{tax_rate:.3f}"] = values


class AccountingConnection(ProviderModel):
    class Status(models.TextChoices):
        NEEDS_ORGANISATION = "needs_organisation"
        NEEDS_MAPPING = "needs_mapping"
        NEEDS_RECONNECT = "needs_reconnect"
        ACTIVE = "active"

    access_token = EncryptedTextField()
    refresh_token = EncryptedTextField()
    access_token_expires_at = models.DateTimeField()
    is_revoked = models.BooleanField(default=False)
    organisation_options = models.JSONField(default=list)
    organisation = models.OneToOneField(
        AccountingOrganisation, null=True, on_delete=models.SET_NULL, related_name="connection"
    )
    paused_until = models.DateTimeField(null=True, help_text="The end of the delay after an outage or a rate limit.")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["business"], name="one_accounting_connection_per_business")]

    @property
    def status(self) -> Status:
        if self.is_revoked:
            return self.Status.NEEDS_RECONNECT
        if self.organisation is None:
            return self.Status.NEEDS_ORGANISATION
        return self.Status.ACTIVE if self.organisation.start_date else self.Status.NEEDS_MAPPING

    @property
    def next_attempt_at(self) -> datetime | None:
        return self.paused_until if self.paused_until and self.paused_until > timezone.now() else None


class AccountingSync(BusinessOwnedModel):
    """One record to send to one organisation. A contact has a `client`; every other kind has an `event`."""

    class Kind(models.TextChoices):  # In dependency order.
        CONTACT = "contact"
        INVOICE = "invoice"
        CREDIT_NOTE = "credit_note"
        PAYMENT = "payment"
        REFUND = "refund"

    class Status(models.TextChoices):
        QUEUED = "queued"
        SYNCED = "synced"
        FAILED = "failed"

    organisation = models.ForeignKey(AccountingOrganisation, on_delete=models.CASCADE, related_name="syncs")
    kind = models.CharField(max_length=20, choices=Kind)
    source_id = models.UUIDField(help_text="The ID of the Client, Invoice, Payment or Refund.")
    client = models.ForeignKey(Client, null=True, on_delete=models.CASCADE, related_name="+")
    event = models.ForeignKey(Event, null=True, on_delete=models.CASCADE, related_name="+")
    invoice = models.ForeignKey(Invoice, null=True, on_delete=models.CASCADE, related_name="+")
    date = models.DateField(null=True)
    amount = MoneyField(null=True)

    status = models.CharField(max_length=10, choices=Status, default=Status.QUEUED)
    error_code = models.CharField(max_length=40, blank=True)
    error_values = models.JSONField(default=dict)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    idempotency_seed = models.UUIDField(default=uuid.uuid4)
    remote_type = models.CharField(max_length=20, blank=True)
    remote_id = models.TextField(blank=True)
    remote_contact_id = models.TextField(blank=True)
    synced_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "status", "-created_at"]),
            models.Index(fields=["business", "status", "-created_at"]),
        ]
        constraints = [models.UniqueConstraint(fields=["organisation", "source_id"], name="one_sync_per_record")]

    @property
    def remote_record(self) -> RemoteRecord:
        return RemoteRecord(RecordType(self.remote_type), self.remote_id)

    @property
    def error(self) -> str | None:
        if not self.error_code:
            return None
        return describe_error(self.error_code, self.organisation.provider, self.error_values)
