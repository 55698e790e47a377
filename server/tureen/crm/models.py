from decimal import Decimal

from django.core.validators import MinValueValidator
from django.db import models
from django.db.models.functions import Upper

from tureen.accounts.models import BusinessOwnedModel, User
from tureen.core.languages import LANGUAGE_CHOICES
from tureen.core.models import AddressModel, MoneyField

MAX_NOTES_LENGTH = 5000


class Client(BusinessOwnedModel, AddressModel):
    """The end client of an event, never the booker who ordered for them."""

    name = models.CharField(max_length=200)
    contact_name = models.CharField(max_length=200, blank=True)
    email = models.EmailField(blank=True)
    phone = models.CharField(max_length=40, blank=True)
    billing_name = models.CharField(max_length=200, blank=True, help_text="The legal name, if it differs from `name`.")
    tax_reg_no = models.CharField(max_length=40, blank=True)
    language = models.CharField(max_length=10, choices=LANGUAGE_CHOICES, default="en")
    notes = models.TextField(max_length=MAX_NOTES_LENGTH, blank=True)
    bookers = models.ManyToManyField(User, related_name="clients", blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["business", "name"]),
            models.Index("business", Upper("name"), name="client_name_iexact_index"),
        ]


class Lead(BusinessOwnedModel):
    class Stage(models.TextChoices):
        NEW = "new"
        CONTACTED = "contacted"
        QUOTED = "quoted"
        WON = "won"
        LOST = "lost"

    name = models.CharField(max_length=200)
    contact_name = models.CharField(max_length=200, blank=True)
    email = models.EmailField(blank=True)
    phone = models.CharField(max_length=40, blank=True)
    stage = models.CharField(max_length=10, choices=Stage, default=Stage.NEW)
    value = MoneyField(default=Decimal(0), validators=[MinValueValidator(Decimal(0))])
    notes = models.TextField(max_length=MAX_NOTES_LENGTH, blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = [
            models.Index(fields=["business", "stage", "-updated_at"], include=["value"], name="lead_stage_index")
        ]
