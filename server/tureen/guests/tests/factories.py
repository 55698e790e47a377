import factory

from tureen.events.tests.factories import EventPartFactory
from tureen.guests.models import Guest


class GuestFactory(EventPartFactory):
    class Meta:
        model = Guest

    name = factory.Sequence(lambda index: f"Guest {index}")
