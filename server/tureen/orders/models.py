from datetime import datetime

from django.db import models
from django.db.models import Q

from tureen.accounts.models import BusinessOwnedModel, User
from tureen.core.languages import LANGUAGE_CHOICES
from tureen.core.local_time import combine_local_time
from tureen.core.models import MoneyField
from tureen.core.tax import Totals
from tureen.crm.models import Lead
from tureen.events.models import MAX_DIETARY_LENGTH, Event, MenuDish
from tureen.library.models import HEADCOUNT_VALIDATORS, NON_NEGATIVE, Package
from tureen.orders.pricing import calculate_package_totals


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
    source_event = models.ForeignKey(
        Event, null=True, on_delete=models.SET_NULL, related_name="+", help_text="The event that was booked again."
    )
    submission_key = models.CharField(
        max_length=64, blank=True, help_text="Identifies an order page submission, and its confirmation page."
    )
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
        indexes = [
            models.Index(
                fields=["business", "status", "-created_at"],
                include=["price_per_head", "headcount"],
                name="request_status_index",
            )
        ]
        constraints = [
            models.UniqueConstraint(fields=["business", "number"], name="request_number_unique"),
            models.UniqueConstraint(
                fields=["submission_key"], condition=~Q(submission_key=""), name="request_submitted_once"
            ),
            models.CheckConstraint(
                condition=Q(status="approved", event__isnull=False) | (~Q(status="approved") & Q(event__isnull=True)),
                name="only_approved_request_has_event",
            ),
            models.CheckConstraint(
                condition=~Q(status="declined", decline_reason=""), name="declined_request_has_reason"
            ),
        ]

    @property
    def service_at(self) -> datetime:
        return combine_local_time(self.date, self.service_time, self.business.time_zone)

    @property
    def totals(self) -> Totals:
        return calculate_package_totals(self.business, price_per_head=self.price_per_head, headcount=self.headcount)


class RequestDish(MenuDish):
    quote_request = models.ForeignKey(QuoteRequest, on_delete=models.CASCADE, related_name="dishes")

    class Meta(MenuDish.Meta):
        constraints = [models.UniqueConstraint(fields=["quote_request", "recipe"], name="recipe_unique_per_request")]
