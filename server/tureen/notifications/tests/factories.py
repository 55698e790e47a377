import uuid

import factory

from tureen.accounts.tests.factories import UserFactory
from tureen.notifications.models import Notification


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    business = factory.SelfAttribute("user.business")
    kind = Notification.Kind.SHIFT_ASSIGNED
    title = "You have a new shift"
    body = "Awards dinner"
    target_id = factory.LazyFunction(uuid.uuid4)
