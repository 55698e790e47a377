from django.core.validators import MaxValueValidator
from django.db import models
from django.db.models import Q

from tureen.accounts.models import BusinessOwnedModel, Location, User
from tureen.core.change_triggers import build_change_triggers, build_event_part_triggers
from tureen.core.models import MoneyField, PendingChange, generate_link_token
from tureen.crm.models import Client, Lead
from tureen.library.models import HEADCOUNT_VALIDATORS, MAX_HEADCOUNT, NON_NEGATIVE, POSITIVE, Package, Recipe

MAX_DIETARY_LENGTH = 500


class Event(BusinessOwnedModel):
    class Status(models.TextChoices):
        DRAFT = "draft"
        QUOTED = "quoted"
        CONTRACTED = "contracted"
        CONFIRMED = "confirmed"
        COMPLETED = "completed"
        CANCELLED = "cancelled"

    OPEN_STATUSES = (Status.DRAFT, Status.QUOTED, Status.CONTRACTED, Status.CONFIRMED)

    title = models.CharField(max_length=200)
    status = models.CharField(max_length=10, choices=Status, default=Status.DRAFT)
    client = models.ForeignKey(Client, on_delete=models.RESTRICT, related_name="events")
    booker = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="booked_events")
    lead = models.ForeignKey(Lead, null=True, on_delete=models.SET_NULL, related_name="events")
    location = models.ForeignKey(Location, on_delete=models.RESTRICT, related_name="events")
    package = models.ForeignKey(Package, on_delete=models.RESTRICT, related_name="events")
    package_name = models.CharField(max_length=200)
    price_per_head = MoneyField(validators=NON_NEGATIVE)
    headcount = models.PositiveIntegerField(validators=HEADCOUNT_VALIDATORS)
    min_guests = models.PositiveIntegerField(default=1, db_default=1, help_text="The package's minimum at approval.")
    service_at = models.DateTimeField()
    venue = models.CharField(max_length=300, blank=True)
    contact_name = models.CharField(max_length=200, blank=True)
    contact_email = models.EmailField(blank=True)
    contact_phone = models.CharField(max_length=40, blank=True)
    dietary_notes = models.TextField(max_length=MAX_DIETARY_LENGTH, blank=True)
    notes = models.TextField(max_length=5000, blank=True, help_text="Seen by owners and managers only.")
    cancel_reason = models.TextField(max_length=1000, blank=True)
    client_token = models.CharField(max_length=32, unique=True, default=generate_link_token)
    rsvp_token = models.CharField(max_length=32, unique=True, default=generate_link_token)

    class Meta:
        indexes = [
            models.Index(fields=["business", "service_at"]),
            models.Index(fields=["business", "status", "service_at"]),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(headcount__range=(1, MAX_HEADCOUNT)), name="event_headcount_in_range")
        ]
        triggers = build_change_triggers(PendingChange.Subject.EVENT, "id")


class MenuDish(BusinessOwnedModel):
    """A dish on the menu of a request or an event."""

    recipe = models.ForeignKey(Recipe, on_delete=models.RESTRICT, related_name="+")
    course_name = models.CharField(max_length=100, blank=True)
    is_meal_choice = models.BooleanField(default=False)
    position = models.PositiveSmallIntegerField()

    class Meta:
        abstract = True
        ordering = ["position"]


class EventDish(MenuDish):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="dishes")
    portions_override = models.PositiveIntegerField(
        null=True, blank=True, validators=[MaxValueValidator(100_000)], help_text="Null derives the portions."
    )

    class Meta(MenuDish.Meta):
        constraints = [models.UniqueConstraint(fields=["event", "recipe"], name="recipe_unique_per_event")]
        triggers = build_event_part_triggers()


class CompletedDish(BusinessOwnedModel):
    """The portions and cost of one recipe, frozen when its event was completed."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="completed_dishes")
    recipe = models.ForeignKey(Recipe, on_delete=models.RESTRICT, related_name="+")
    portions = models.PositiveIntegerField()
    cost = MoneyField(null=True, help_text="Of all the portions. Null if the recipe's cost was incomplete.")
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["position"]
        indexes = [models.Index(fields=["event"], condition=Q(cost=None), name="uncosted_dish_index")]
        constraints = [models.UniqueConstraint(fields=["event", "recipe"], name="recipe_frozen_once_per_event")]
        triggers = build_event_part_triggers()


class TaxCategory(models.TextChoices):
    REDUCED = "reduced"
    STANDARD = "standard"
    ZERO = "zero"


class EventCharge(BusinessOwnedModel):
    """An extra line on the bill. A negative `unit_price` is a discount; a `recipe` adds `quantity` portions."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="charges")
    label = models.CharField(max_length=200)
    quantity = models.DecimalField(max_digits=8, decimal_places=3, validators=POSITIVE)
    unit_price = MoneyField()
    tax_category = models.CharField(max_length=10, choices=TaxCategory)
    recipe = models.ForeignKey(Recipe, null=True, blank=True, on_delete=models.RESTRICT, related_name="+")

    class Meta:
        ordering = ["created_at"]
        triggers = build_event_part_triggers()


class SupplyCost(BusinessOwnedModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="supply_costs")
    label = models.CharField(max_length=200)
    amount = MoneyField(validators=NON_NEGATIVE)

    class Meta:
        ordering = ["created_at"]
        triggers = build_event_part_triggers()


class EventActivity(BusinessOwnedModel):
    class Kind(models.TextChoices):
        STATUS = "status"
        HEADCOUNT = "headcount"
        PRICE_PER_HEAD = "price_per_head"
        SERVICE_AT = "service_at"

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="activities")
    user = models.ForeignKey(
        User, null=True, on_delete=models.RESTRICT, related_name="+", help_text="Null for a client's action."
    )
    kind = models.CharField(max_length=20, choices=Kind)
    old_value = models.CharField(max_length=50, blank=True)
    new_value = models.CharField(max_length=50)
