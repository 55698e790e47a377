from decimal import Decimal

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Q

from tureen.accounts.models import BusinessOwnedModel
from tureen.billing import snapshots
from tureen.core.change_triggers import build_event_part_triggers
from tureen.core.models import MoneyField
from tureen.core.money import ZERO
from tureen.core.tax import Totals
from tureen.documents.models import Document
from tureen.documents.quotes.pricing import parse_totals, serialize_totals
from tureen.events.models import Event


class TaxedModel(BusinessOwnedModel):
    """A row whose amount is frozen as net and tax by rate."""

    totals_data = models.JSONField(default=list, encoder=DjangoJSONEncoder)

    class Meta:
        abstract = True

    @property
    def totals(self) -> Totals:
        return parse_totals(self.totals_data)

    @totals.setter
    def totals(self, totals: Totals) -> None:
        self.totals_data = serialize_totals(totals)


class Invoice(TaxedModel):
    """An invoice or credit note. A draft stores only its inputs; issuing stores the number and the whole content.

    A credit note's amounts are positive, as they are printed.
    """

    class Kind(models.TextChoices):
        FINAL = "final"
        DEPOSIT = "deposit"
        CANCELLATION = "cancellation"
        CREDIT_NOTE = "credit_note"

    # Either kind bills everything that the client owes for the event.
    CLOSING_KINDS = (Kind.FINAL, Kind.CANCELLATION)

    event = models.ForeignKey(Event, on_delete=models.RESTRICT, related_name="invoices")
    document = models.OneToOneField(Document, on_delete=models.RESTRICT, related_name="invoice")
    kind = models.CharField(max_length=20, choices=Kind)
    credited_invoice = models.ForeignKey("self", null=True, on_delete=models.RESTRICT, related_name="credit_notes")
    credit_reason = models.CharField(max_length=300, blank=True)

    number = models.CharField(max_length=20, blank=True)
    issued_at = models.DateTimeField(null=True)
    issue_date = models.DateField()
    supply_date = models.DateField()
    due_date = models.DateField()
    language = models.CharField(max_length=10, blank=True)
    seller_data = models.JSONField(default=dict)
    buyer_data = models.JSONField(default=dict, help_text="Empty in a draft that bills the event's client.")
    lines_data = models.JSONField(default=list, encoder=DjangoJSONEncoder)
    prepayments_data = models.JSONField(default=list, encoder=DjangoJSONEncoder)

    # `update_ledger` writes both amounts, so that lists can filter and sum them in SQL.
    amount_paid = MoneyField(default=ZERO)
    amount_due = MoneyField(default=ZERO)
    is_fully_credited = models.BooleanField(default=False)
    reminded_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["business", "-issued_at"]),
            models.Index(fields=["business", "due_date"], condition=Q(amount_due__gt=0), name="unpaid_invoice_index"),
            models.Index(
                fields=["business"], include=["amount_due", "amount_paid", "due_date"], name="receivables_index"
            ),
            models.Index(fields=["event"], condition=Q(kind="credit_note"), name="credit_note_index"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["business", "number"], condition=~Q(number=""), name="invoice_number_unique"
            ),
            models.CheckConstraint(
                condition=Q(number="", issued_at__isnull=True) | (~Q(number="") & Q(issued_at__isnull=False)),
                name="invoice_numbered_when_issued",
            ),
            models.UniqueConstraint(
                fields=["event"],
                condition=Q(kind__in=["final", "cancellation"], is_fully_credited=False),
                name="one_uncredited_closing_invoice",
            ),
        ]
        triggers = build_event_part_triggers()

    @property
    def is_issued(self) -> bool:
        return bool(self.number)

    @property
    def is_credit_note(self) -> bool:
        return self.kind == self.Kind.CREDIT_NOTE

    @property
    def seller(self) -> snapshots.Seller:
        return snapshots.Seller(**self.seller_data)

    @property
    def buyer(self) -> snapshots.Buyer:
        return snapshots.Buyer(**self.buyer_data)

    @property
    def lines(self) -> list[snapshots.InvoiceLine]:
        return [snapshots.parse_line(data) for data in self.lines_data]

    @property
    def net_before_deposits(self) -> Decimal:
        """The net total without the lines that deduct a deposit invoice, which have a negative quantity."""
        return sum((line.net for line in self.lines if line.quantity > 0), ZERO)

    @property
    def reduced_tax_rate(self) -> Decimal | None:
        return next((line.tax_rate for line in self.lines if line.is_reduced_rate), None)

    @property
    def prepayments(self) -> list[snapshots.Prepayment]:
        return [snapshots.parse_prepayment(data) for data in self.prepayments_data]

    @property
    def payable_amount(self) -> Decimal:
        """The amount due on the issue date, as printed."""
        return self.totals.gross - sum(prepayment.amount for prepayment in self.prepayments)


class Payment(TaxedModel):
    """Money that the owner has requested or recorded. It belongs to the event, so it survives a reissued invoice."""

    class Kind(models.TextChoices):
        DEPOSIT = "deposit"
        BALANCE = "balance"

    class Status(models.TextChoices):
        PENDING = "pending"
        FAILED = "failed"  # The last card was declined. The request can still be paid.
        PAID = "paid"
        REFUNDED = "refunded"
        CANCELLED = "cancelled"

    class Method(models.TextChoices):
        CARD = "card"  # Charged through the PaymentGateway.
        TRANSFER = "transfer"
        CASH = "cash"
        OTHER = "other"

    OPEN_STATUSES = (Status.PENDING, Status.FAILED)
    RECEIVED_STATUSES = (Status.PAID, Status.REFUNDED)

    event = models.ForeignKey(Event, on_delete=models.RESTRICT, related_name="payments")
    kind = models.CharField(max_length=10, choices=Kind)
    status = models.CharField(max_length=10, choices=Status, default=Status.PENDING)
    amount = MoneyField()
    date = models.DateField(help_text="The due date of a request, then the date on which it was paid.")
    method = models.CharField(max_length=10, choices=Method, blank=True)
    provider_ref = models.CharField(max_length=200, blank=True)
    requested_at = models.DateTimeField(null=True)
    decline_count = models.PositiveIntegerField(default=0)
    is_tax_due_on_receipt = models.BooleanField(default=False, help_text="The event's rule, stored on receipt.")

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(amount__gt=0), name="payment_amount_positive"),
            models.UniqueConstraint(
                fields=["event"], condition=Q(status__in=["pending", "failed"]), name="one_open_payment_per_event"
            ),
        ]

    @property
    def refundable_amount(self) -> Decimal:
        if self.status != self.Status.PAID:
            return ZERO
        return self.amount - sum((refund.amount for refund in self.refunds.all()), ZERO)


class Refund(TaxedModel):
    payment = models.ForeignKey(Payment, on_delete=models.RESTRICT, related_name="refunds")
    amount = MoneyField()
    date = models.DateField()
    provider_ref = models.CharField(max_length=200, blank=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [models.CheckConstraint(condition=Q(amount__gt=0), name="refund_amount_positive")]


class TaxEntry(BusinessOwnedModel):
    """Tax that falls due on `date` at one rate. `update_ledger` derives the entries, so reports only sum them."""

    class Kind(models.TextChoices):
        INVOICE = "invoice"
        CREDIT_NOTE = "credit_note"
        ADVANCE = "advance"
        ADVANCE_REFUND = "advance_refund"
        ADVANCE_ADJUSTMENT = "advance_adjustment"

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="tax_entries")
    invoice = models.ForeignKey(Invoice, null=True, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=20, choices=Kind)
    date = models.DateField()
    tax_rate = models.DecimalField(max_digits=6, decimal_places=3)
    net = MoneyField()
    tax = MoneyField()

    class Meta:
        indexes = [models.Index(fields=["business", "date"])]
