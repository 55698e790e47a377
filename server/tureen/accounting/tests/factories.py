from django.utils import timezone

from tureen.accounting.models import AccountingConnection, AccountingOrganisation, AccountingSync
from tureen.crm.tests.factories import ClientFactory


def create_failed_sync(business):
    organisation = AccountingOrganisation.objects.create(
        business=business, provider="xero", remote_id="1", name="Books"
    )
    AccountingConnection.objects.create(
        business=business,
        provider="xero",
        organisation=organisation,
        access_token="access",
        refresh_token="refresh",
        access_token_expires_at=timezone.now(),
    )
    client = ClientFactory(business=business)
    return organisation.syncs.create(
        business=business, kind="contact", source_id=client.id, client=client, status="failed"
    )


def get_sync(source):
    return AccountingSync.objects.get(source_id=source.id)


def get_statuses():
    return set(AccountingSync.objects.values_list("status", flat=True))
