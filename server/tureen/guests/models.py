from django.db import models

from tureen.accounts.models import BusinessOwnedModel
from tureen.core.models import generate_link_token
from tureen.events.models import MAX_DIETARY_LENGTH, Event
from tureen.library.models import Recipe


class Guest(BusinessOwnedModel):
    class Rsvp(models.TextChoices):
        INVITED = "invited"
        YES = "yes"
        NO = "no"

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="guests", db_index=False)
    name = models.CharField(max_length=200)
    email = models.EmailField(blank=True)
    rsvp = models.CharField(max_length=10, choices=Rsvp, default=Rsvp.INVITED)
    meal_recipe = models.ForeignKey(Recipe, null=True, blank=True, on_delete=models.SET_NULL, related_name="+")
    dietary = models.TextField(max_length=MAX_DIETARY_LENGTH, blank=True)
    token = models.CharField(max_length=32, unique=True, default=generate_link_token)

    class Meta:
        indexes = [models.Index(fields=["event", "rsvp", "meal_recipe"]), models.Index(fields=["event", "name"])]
