from decimal import Decimal

from django.db import models
from django.db.models import Q

from tureen.accounts.models import BusinessOwnedModel, Location, User
from tureen.core.money import ZERO, round_money
from tureen.documents.models import DELIVERY_STATE_BY_EMAIL_STATUS, DeliveryState
from tureen.events.models import Event
from tureen.library.models import Ingredient
from tureen.mail.models import OutgoingEmail

MAX_NOTE_LENGTH = 500


def calculate_line_amount(qty: Decimal, unit_price: Decimal | None, currency: str) -> Decimal | None:
    return None if unit_price is None else round_money(qty * unit_price, currency)


class StockItem(BusinessOwnedModel):
    """One ingredient at one location. Every quantity and unit price in this app is in the ingredient's unit."""

    location = models.ForeignKey(Location, on_delete=models.RESTRICT, related_name="stock_items")
    ingredient = models.ForeignKey(Ingredient, on_delete=models.RESTRICT, related_name="+")
    qty = models.DecimalField(max_digits=20, decimal_places=6, default=ZERO, help_text="The sum of the movements.")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["location", "ingredient"], name="ingredient_unique_per_location"),
            models.CheckConstraint(condition=Q(qty__gte=0), name="stock_is_not_negative"),
        ]

    @property
    def value(self) -> Decimal | None:
        return None if self.ingredient.unit_cost is None else self.qty * self.ingredient.unit_cost


class PurchaseOrder(BusinessOwnedModel):
    class Status(models.TextChoices):
        DRAFT = "draft"
        SENT = "sent"
        RECEIVED = "received"

    number = models.CharField(max_length=20)
    location = models.ForeignKey(Location, on_delete=models.RESTRICT, related_name="+")
    supplier = models.CharField(max_length=200, blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.DRAFT)
    note = models.TextField(max_length=MAX_NOTE_LENGTH, blank=True)
    recipient = models.EmailField(blank=True)
    email = models.OneToOneField(OutgoingEmail, null=True, on_delete=models.SET_NULL, related_name="+")
    pdf = models.FileField(upload_to="purchase-orders", blank=True)
    sent_at = models.DateTimeField(null=True)
    received_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["location", "created_at"])]
        constraints = [models.UniqueConstraint(fields=["business", "number"], name="purchase_order_number_unique")]

    @property
    def delivery_state(self) -> DeliveryState | None:
        """The state of the latest send. None if there is none or it succeeded."""
        return DELIVERY_STATE_BY_EMAIL_STATUS.get(self.email.status) if self.email else None

    @property
    def total(self) -> Decimal:
        """The sum of the lines that have a price."""
        return sum((line.amount or ZERO for line in self.lines.all()), ZERO)

    @property
    def file_name(self) -> str:
        return f"{self.number}.pdf"


class PurchaseOrderLine(BusinessOwnedModel):
    """Receiving moves `qty` to `ordered_qty`, then stores the delivered quantity and price."""

    order = models.ForeignKey(PurchaseOrder, on_delete=models.CASCADE, related_name="lines")
    ingredient = models.ForeignKey(Ingredient, on_delete=models.RESTRICT, related_name="+")
    qty = models.DecimalField(max_digits=20, decimal_places=6)
    ordered_qty = models.DecimalField(max_digits=20, decimal_places=6, null=True, help_text="Null until received.")
    unit_price = models.DecimalField(max_digits=20, decimal_places=6, null=True)
    is_manual = models.BooleanField(default=False, help_text="Added or edited by a user, so a rebuild keeps it.")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["order", "ingredient"], name="ingredient_unique_per_order")]

    @property
    def amount(self) -> Decimal | None:
        return calculate_line_amount(self.qty, self.unit_price, self.order.business.currency)


class SupplierContact(BusinessOwnedModel):
    """The address that the supplier's latest sent order went to."""

    supplier = models.CharField(max_length=200)
    email = models.EmailField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["business", "supplier"], name="one_contact_per_supplier")]


class StockMovement(BusinessOwnedModel):
    class Kind(models.TextChoices):
        COUNT = "count"
        WASTE = "waste"
        TRANSFER = "transfer"
        DELIVERY = "delivery"
        EVENT = "event"

    item = models.ForeignKey(StockItem, on_delete=models.CASCADE, related_name="movements", db_index=False)
    kind = models.CharField(max_length=10, choices=Kind)
    qty = models.DecimalField(max_digits=20, decimal_places=6, help_text="Negative when stock is removed.")
    note = models.TextField(max_length=MAX_NOTE_LENGTH, blank=True)
    user = models.ForeignKey(User, on_delete=models.RESTRICT, related_name="+")
    event = models.ForeignKey(Event, null=True, on_delete=models.RESTRICT, related_name="+")
    order = models.ForeignKey(PurchaseOrder, null=True, on_delete=models.RESTRICT, related_name="+")
    other_location = models.ForeignKey(Location, null=True, on_delete=models.RESTRICT, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["item", "created_at"])]
        constraints = [
            models.UniqueConstraint(fields=["item", "event"], name="event_deducted_once"),
            models.UniqueConstraint(fields=["item", "order"], name="order_received_once"),
        ]
