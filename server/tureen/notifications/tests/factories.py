import uuid

import factory

from tureen.accounts.tests.factories import UserFactory
from tureen.notifications.models import Notification


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    business = factory.SelfAttribute("user.business")
    kind = Notification.Kind.REQUEST_RECEIVED
    title = "New request"
    body = "Acme asked for 50 guests."
    target_id = factory.LazyFunction(uuid.uuid4)
