from django.db import models
from django.db.models import F, Q

from tureen.accounts.models import BusinessOwnedModel, User
from tureen.core.change_triggers import build_event_part_triggers
from tureen.core.models import MoneyField
from tureen.events.models import Event
from tureen.library.models import NON_NEGATIVE


class Shift(BusinessOwnedModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="shifts")
    user = models.ForeignKey(User, null=True, blank=True, on_delete=models.SET_NULL, related_name="shifts")
    duty = models.CharField(max_length=100, blank=True, help_text="Such as chef, server or driver.")
    start = models.DateTimeField()
    end = models.DateTimeField()
    hourly_rate = MoneyField(validators=NON_NEGATIVE)

    class Meta:
        indexes = [models.Index(fields=["business", "start", "end"])]
        constraints = [models.CheckConstraint(condition=Q(end__gt=F("start")), name="shift_ends_after_start")]
        triggers = build_event_part_triggers()
