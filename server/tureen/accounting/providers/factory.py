from uuid import UUID, uuid4

from tureen.accounting.models import AccountingConnection
from tureen.accounting.providers.base import ProviderClient
from tureen.accounting.providers.quickbooks import QuickBooksClient
from tureen.accounting.providers.xero import XeroClient

CLIENT_CLASSES: dict[str, type[ProviderClient]] = {"quickbooks": QuickBooksClient, "xero": XeroClient}


def create_provider_client(connection: AccountingConnection, idempotency_seed: UUID | None = None) -> ProviderClient:
    return CLIENT_CLASSES[connection.provider](connection, idempotency_seed or uuid4())
