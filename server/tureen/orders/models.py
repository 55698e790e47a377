from django.db import models
from django.db.models import Q

from tureen.accounts.models import BusinessOwnedModel, User
from tureen.core.languages import LANGUAGE_CHOICES
from tureen.core.models import MoneyField
from tureen.crm.models import Lead
from tureen.events.models import MAX_DIETARY_LENGTH, Event, MenuDish
from tureen.library.models import HEADCOUNT_VALIDATORS, NON_NEGATIVE, Package


class QuoteRequest(BusinessOwnedModel):
    class Status(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        DECLINED = "declined"

    class Channel(models.TextChoices):
        ORDER_LINK = "order_link"
        BOOKER = "booker"
        STAFF = "staff"

    number = models.CharField(max_length=20)
    status = models.CharField(max_length=10, choices=Status, default=Status.PENDING)
    channel = models.CharField(max_length=10, choices=Channel, default=Channel.ORDER_LINK)
    booker = models.ForeignKey(User, null=True, on_delete=models.RESTRICT, related_name="quote_requests")
    lead = models.ForeignKey(Lead, null=True, on_delete=models.SET_NULL, related_name="quote_requests")
    event = models.OneToOneField(Event, null=True, on_delete=models.RESTRICT, related_name="quote_request")
    package = models.ForeignKey(Package, on_delete=models.RESTRICT, related_name="quote_requests")
    price_per_head = MoneyField(validators=NON_NEGATIVE, help_text="The price that the client saw.")
    end_client = models.CharField(max_length=200)
    date = models.DateField()
    service_time = models.TimeField()
    headcount = models.PositiveIntegerField(validators=HEADCOUNT_VALIDATORS)
    venue = models.CharField(max_length=300, blank=True)
    dietary = models.TextField(max_length=MAX_DIETARY_LENGTH, blank=True)
    contact_name = models.CharField(max_length=200, blank=True)
    contact_email = models.EmailField(blank=True)
    contact_phone = models.CharField(max_length=40, blank=True)
    language = models.CharField(max_length=10, choices=LANGUAGE_CHOICES, default="en")
    decline_reason = models.TextField(max_length=1000, blank=True)

    class Meta:
        indexes = [models.Index(fields=["business", "status", "-created_at"])]
        constraints = [
            models.UniqueConstraint(fields=["business", "number"], name="request_number_unique"),
            models.CheckConstraint(
                condition=Q(status="approved", event__isnull=False) | (~Q(status="approved") & Q(event__isnull=True)),
                name="only_approved_request_has_event",
            ),
            models.CheckConstraint(
                condition=~Q(status="declined", decline_reason=""), name="declined_request_has_reason"
            ),
        ]


class RequestDish(MenuDish):
    quote_request = models.ForeignKey(QuoteRequest, on_delete=models.CASCADE, related_name="dishes")

    class Meta(MenuDish.Meta):
        constraints = [models.UniqueConstraint(fields=["quote_request", "recipe"], name="recipe_unique_per_request")]
