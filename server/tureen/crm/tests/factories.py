import factory

from tureen.accounts.tests.factories import BusinessOwnedFactory
from tureen.crm.models import Client, Lead


class ClientFactory(BusinessOwnedFactory):
    class Meta:
        model = Client

    name = factory.Sequence(lambda index: f"Client {index}")


class LeadFactory(BusinessOwnedFactory):
    class Meta:
        model = Lead

    name = factory.Sequence(lambda index: f"Lead {index}")
