from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from tureen.core.models import MoneyField
from tureen.events.models import Event

SUM_MAX_DIGITS = 40


class EventFigures(models.Model):
    """What one event adds to reports. A row may be outdated, so read it through `load_current_figures`.

    It has no foreign key, so storing it never waits for a user's write.
    """

    event_id = models.UUIDField(primary_key=True)
    business_id = models.UUIDField()
    package_id = models.UUIDField()
    status = models.CharField(max_length=10, choices=Event.Status)
    service_at = models.DateTimeField()
    month = models.DateField(help_text="The first day of the month of `service_at`, in the business's time zone.")
    headcount = models.PositiveIntegerField()
    revenue = MoneyField(max_digits=SUM_MAX_DIGITS)
    food = MoneyField(max_digits=SUM_MAX_DIGITS, default=0)
    labour = MoneyField(max_digits=SUM_MAX_DIGITS, default=0)
    supplies = MoneyField(max_digits=SUM_MAX_DIGITS, default=0)
    uncosted_recipe_ids = ArrayField(models.UUIDField(), default=list, help_text="The dishes that `food` leaves out.")

    class Meta:
        indexes = [
            models.Index(fields=["business_id", "service_at"]),
            models.Index(fields=["business_id", "package_id", "status"]),
            models.Index(fields=["business_id"], condition=~Q(uncosted_recipe_ids=[]), name="uncosted_figures_index"),
        ]
