from datetime import UTC, datetime, timedelta

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from tureen.accounts.models import BusinessOwnedModel, User
from tureen.events.models import Event
from tureen.library.models import Recipe, Station

MAX_OFFSET_MIN = 48 * 60


class PrepTask(BusinessOwnedModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="prep_tasks")
    recipe = models.ForeignKey(Recipe, on_delete=models.RESTRICT, related_name="prep_tasks")
    station = models.CharField(max_length=10, choices=Station)
    start_at = models.DateTimeField()
    duration_min = models.PositiveIntegerField()
    is_duration_edited = models.BooleanField(default=False)
    overnight = models.BooleanField()
    done = models.BooleanField(default=False)
    done_at = models.DateTimeField(null=True)
    done_portions = models.PositiveIntegerField(null=True, help_text="The projected portions when it was ticked.")

    class Meta:
        indexes = [models.Index(fields=["business", "start_at"])]
        constraints = [models.UniqueConstraint(fields=["event", "recipe"], name="one_prep_task_per_dish")]


class RunSheetItem(BusinessOwnedModel):
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="run_sheet_items")
    title = models.CharField(max_length=200)
    offset_min = models.SmallIntegerField(
        validators=[MinValueValidator(-MAX_OFFSET_MIN), MaxValueValidator(MAX_OFFSET_MIN)],
        help_text="Minutes after the service time. Negative before it.",
    )

    class Meta:
        ordering = ["offset_min", "created_at"]

    @property
    def start_at(self) -> datetime:
        return self.event.service_at.astimezone(UTC) + timedelta(minutes=self.offset_min)


class SentCalendarEntry(BusinessOwnedModel):
    """An upcoming entry that `user` was emailed, so that a later calendar file can cancel it."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    uid = models.UUIDField()
    summary = models.TextField()
    start_at = models.DateTimeField()
    duration = models.DurationField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "uid"], name="calendar_entry_unique_per_user")]
