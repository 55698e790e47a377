import json
import uuid
from abc import ABC, abstractmethod
from datetime import date
from decimal import Decimal
from http import HTTPStatus
from typing import Any

import requests
from django.utils import timezone

from tureen.accounting.errors import ReconnectRequiredError
from tureen.accounting.models import AccountingConnection, AccountingOrganisation
from tureen.accounting.providers.http import parse_json, send_http_request
from tureen.accounting.providers.oauth import get_provider_config, refresh_tokens
from tureen.accounting.providers.types import (
    Json,
    Option,
    OrganisationSettings,
    RemoteDocument,
    RemoteRecord,
    SalesDocument,
    Transfer,
)
from tureen.core.errors import DomainError
from tureen.crm.models import Client


class ProviderClient(ABC):
    """One provider's API. Call it outside a transaction, because any call can refresh the tokens."""

    def __init__(self, connection: AccountingConnection, idempotency_seed: uuid.UUID) -> None:
        self.connection = connection
        self.provider = connection.provider
        self.config = get_provider_config(connection.provider)
        self.idempotency_seed = idempotency_seed

    @property
    def organisation(self) -> AccountingOrganisation:
        if self.connection.organisation is None:
            raise DomainError(f"connection id={self.connection.id} has no organisation")
        return self.connection.organisation

    def build_idempotency_key(self, path: str, body: Json) -> str:
        """Return the same key for each repetition of a write, and a different key for a different write."""
        return str(uuid.uuid5(self.idempotency_seed, json.dumps([path, body], default=str)))

    def send_request(
        self, method: str, path: str, *, params: Json, headers: dict[str, str], body: Json | None = None
    ) -> Any:
        def send_with_token() -> requests.Response:
            common_headers = {
                "Accept": "application/json",
                "Authorization": f"Bearer {self.connection.access_token}",
                "Content-Type": "application/json",
            }
            data = json.dumps(body, default=float) if body else None
            url = self.config.api_url + path
            return send_http_request(
                self.provider, method, url, params=params, headers=common_headers | headers, data=data
            )

        if self.connection.access_token_expires_at <= timezone.now():
            refresh_tokens(self.connection)
        response = send_with_token()
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            refresh_tokens(self.connection)
            response = send_with_token()
        if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
            raise ReconnectRequiredError(f"HTTP {response.status_code} with a current token", provider=self.provider)
        content = parse_json(self.provider, response)
        self.raise_for_errors(response, content)
        return content

    def post_revocation(self, **options: Json) -> None:
        credentials = (self.config.client_id, self.config.client_secret)
        send_http_request(self.provider, "POST", self.config.revocation_url, auth=credentials, **options)

    @abstractmethod
    def raise_for_errors(self, response: requests.Response, content: Any) -> None:
        """Raise for a refusal, including one inside HTTP 200."""

    @abstractmethod
    def revoke_grant(self) -> None: ...

    @abstractmethod
    def list_organisations(self, realm_id: str) -> list[Option]:
        """Return the organisations of the grant. Only QuickBooks passes `realm_id` to the OAuth callback."""

    @abstractmethod
    def fetch_settings(self) -> OrganisationSettings: ...

    @abstractmethod
    def find_contact(self, name: str) -> str | None: ...

    @abstractmethod
    def create_contact(self, name: str, client: Client) -> str: ...

    @abstractmethod
    def find_document(self, document: SalesDocument) -> RemoteDocument | None: ...

    @abstractmethod
    def create_document(self, document: SalesDocument) -> RemoteDocument: ...

    @abstractmethod
    def fetch_balance(self, record: RemoteRecord) -> Decimal:
        """Return the amount due of an invoice, or the unallocated amount of a credit note or advance."""

    @abstractmethod
    def find_payment(self, payment: Transfer) -> RemoteRecord | None: ...

    @abstractmethod
    def create_payment(self, payment: Transfer, invoice: RemoteRecord | None) -> RemoteRecord:
        """Create `payment` on `invoice`, or as an advance when `invoice` is None."""

    @abstractmethod
    def allocate_credit(
        self, credit: RemoteRecord, invoice: RemoteRecord, amount: Decimal, allocation_date: date
    ) -> None: ...

    @abstractmethod
    def fetch_refunded_amount(self, refund: Transfer) -> Decimal:
        """Return the part of `refund` that `refund_credit` has recorded."""

    @abstractmethod
    def refund_credit(self, credit: RemoteRecord, refund: Transfer, amount: Decimal) -> None:
        """Record that `amount` of `refund` paid out `credit`."""
