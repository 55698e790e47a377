from django.db import models
from django.db.models import Q, Value
from django.db.models.functions import Cast, Concat, Lower

from tureen.accounts.models import BusinessOwnedModel
from tureen.core.change_triggers import build_event_part_triggers
from tureen.core.links import build_public_url
from tureen.core.models import generate_link_token
from tureen.events.models import MAX_DIETARY_LENGTH, Event
from tureen.library.models import Recipe

MAX_GUESTS_PER_EVENT = 5000
MAX_NAME_LENGTH = 200


class Guest(BusinessOwnedModel):
    class Rsvp(models.TextChoices):
        INVITED = "invited"
        YES = "yes"
        NO = "no"

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="guests", db_index=False)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    email = models.EmailField(blank=True, help_text="Not unique: a household can share one address.")
    rsvp = models.CharField(max_length=10, choices=Rsvp, default=Rsvp.INVITED)
    meal_recipe = models.ForeignKey(Recipe, null=True, blank=True, on_delete=models.SET_NULL, related_name="+")
    dietary = models.TextField(max_length=MAX_DIETARY_LENGTH, blank=True)
    token = models.CharField(max_length=32, unique=True, default=generate_link_token)
    invited_at = models.DateTimeField(null=True, help_text="When the invitation email was queued.")
    reminded_at = models.DateTimeField(null=True, help_text="When the last reminder email was queued.")
    # Cursor pagination needs a unique first ordering field, and a list can hold any number of guests called "TBC".
    sort_key = models.GeneratedField(
        expression=Concat(Lower("name"), Value(" "), Cast("id", models.CharField())),
        output_field=models.TextField(),
        db_persist=True,
    )

    class Meta:
        indexes = [
            models.Index(fields=["event", "rsvp", "meal_recipe"]),
            models.Index(fields=["event", "sort_key"]),
            models.Index(fields=["event", "email"]),
            models.Index(fields=["event", "sort_key"], condition=~Q(dietary=""), name="guest_with_dietary_note"),
        ]
        triggers = build_event_part_triggers()

    @property
    def rsvp_url(self) -> str:
        return build_public_url("guest_rsvp_page", self.token)

    def revoke_invitation(self) -> None:
        """Replace the personal link, without saving, and make the guest due for a new invitation."""
        self.token = generate_link_token()
        self.invited_at = self.reminded_at = None
