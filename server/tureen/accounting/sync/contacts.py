from tureen.accounting.errors import DuplicateRecordError
from tureen.accounting.models import AccountingSync
from tureen.accounting.providers.base import ProviderClient
from tureen.core.text import collapse_whitespace
from tureen.crm.models import Client

MAX_NAME_LENGTH = 90  # With the suffix, a name fits the 100 characters that both providers accept.


def find_or_create_contact(api: ProviderClient, client: Client) -> str:
    """Return the ID of the contact with the client's name. A name that another party uses gets a suffix."""
    name = collapse_whitespace(client.billing_name or client.name)[:MAX_NAME_LENGTH].rstrip()
    contacts = api.organisation.syncs.filter(kind=AccountingSync.Kind.CONTACT).exclude(client=client)
    try:
        contact_id = api.find_contact(name) or api.create_contact(name, client)
    except DuplicateRecordError:
        contact_id = None  # A supplier or employee has the name.
    if contact_id and not contacts.filter(remote_id=contact_id).exists():
        return contact_id
    unique_name = f"{name} ({client.id.hex[:6]})"
    return api.find_contact(unique_name) or api.create_contact(unique_name, client)
