from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from typing import Any

import requests

from tureen.accounting.errors import DuplicateRecordError, ProviderRejectedError
from tureen.accounting.providers import xero_payloads as payloads
from tureen.accounting.providers.base import ProviderClient
from tureen.accounting.providers.types import (
    Json,
    Option,
    OrganisationSettings,
    RecordType,
    RemoteDocument,
    RemoteRecord,
    SalesDocument,
    TaxCode,
    Transfer,
)
from tureen.core.money import ZERO
from tureen.crm.models import Client

REMOVED_STATUSES = ("DELETED", "VOIDED")
REVENUE_ACCOUNT_TYPES = ("REVENUE", "SALES", "OTHERINCOME")


def iterate_objects(node: object) -> Iterator[Json]:
    if isinstance(node, dict):
        yield node
        yield from iterate_objects(list(node.values()))
    elif isinstance(node, list):
        for child in node:
            yield from iterate_objects(child)


def has_error_flag(row: Json) -> bool:
    return bool(row.get("HasErrors") or row.get("HasValidationErrors") or row.get("StatusAttributeString") == "ERROR")


def get_document_entity(document: SalesDocument) -> str:
    return "CreditNote" if document.is_credit_note else "Invoice"


def parse_document(entity: str, row: Json) -> RemoteDocument:
    return RemoteDocument(row[f"{entity}ID"], row["Contact"]["ContactID"], Decimal(row["Total"]))


class XeroClient(ProviderClient):
    def raise_for_errors(self, response: requests.Response, content: Any) -> None:
        rows = list(iterate_objects(content))
        messages = [error["Message"] for row in rows for error in row.get("ValidationErrors") or []]
        if response.ok and not messages and not any(map(has_error_flag, rows)):
            return
        detail = " ".join(dict.fromkeys(messages)) or content.get("Message") or f"HTTP {response.status_code}"
        error_class = DuplicateRecordError if "must be unique" in detail else ProviderRejectedError
        raise error_class(f"HTTP {response.status_code} with errors", provider=self.provider, detail=detail)

    def fetch_rows(self, path: str, **params: object) -> list[Json]:
        headers = {"xero-tenant-id": self.organisation.remote_id}
        content = self.send_request("GET", f"/api.xro/2.0/{path}", params=params, headers=headers)
        collection = "Organisations" if path == "Organisation" else path.partition("/")[0]
        return [row for row in content[collection] if row.get("Status") not in REMOVED_STATUSES]

    def create_row(self, path: str, payload: Json, **params: object) -> Json:
        collection = path.rpartition("/")[2]
        body = {collection: [payload]}
        headers = {
            "xero-tenant-id": self.organisation.remote_id,
            "Idempotency-Key": self.build_idempotency_key(path, body),
        }
        params["summarizeErrors"] = "true"
        content = self.send_request("PUT", f"/api.xro/2.0/{path}", params=params, headers=headers, body=body)
        return dict(content[collection][0])

    def revoke_grant(self) -> None:
        self.post_revocation(data={"token": self.connection.refresh_token})

    def list_organisations(self, realm_id: str) -> list[Option]:
        tenants = self.send_request("GET", "/connections", params={}, headers={})
        return [Option(row["tenantId"], row["tenantName"]) for row in tenants if row["tenantType"] == "ORGANISATION"]

    def fetch_settings(self) -> OrganisationSettings:
        [organisation] = self.fetch_rows("Organisation")
        accounts = self.fetch_rows("Accounts", where='Status=="ACTIVE"')
        return OrganisationSettings(
            country=organisation["CountryCode"],
            currency=organisation["BaseCurrency"],
            revenue_accounts=[
                Option(row["Code"], f"{row['Code']} {row['Name']}")
                for row in accounts
                if row["Type"] in REVENUE_ACCOUNT_TYPES
            ],
            payment_accounts=[Option(row["AccountID"], row["Name"]) for row in accounts if row["Type"] == "BANK"],
            tax_codes=[
                TaxCode(row["TaxType"], row["Name"], Decimal(row["EffectiveRate"]))
                for row in self.fetch_rows("TaxRates", where='Status=="ACTIVE"')
                if row["CanApplyToRevenue"]
            ],
        )

    def find_contact(self, name: str) -> str | None:
        # `where` cannot express a name that contains a double quote.
        rows = self.fetch_rows("Contacts", searchTerm=name)
        return next((row["ContactID"] for row in rows if row["Name"].casefold() == name.casefold()), None)

    def create_contact(self, name: str, client: Client) -> str:
        return str(self.create_row("Contacts", payloads.build_contact(name, client))["ContactID"])

    def find_document(self, document: SalesDocument) -> RemoteDocument | None:
        entity = get_document_entity(document)
        if document.is_credit_note:
            rows = self.fetch_rows(
                "CreditNotes", where=f'Type=="ACCRECCREDIT" AND CreditNoteNumber=="{document.number}"'
            )
        else:
            rows = self.fetch_rows("Invoices", where='Type=="ACCREC"', InvoiceNumbers=document.number)
        return parse_document(entity, rows[0]) if rows else None

    def create_document(self, document: SalesDocument) -> RemoteDocument:
        entity = get_document_entity(document)
        payload = payloads.build_document(document, self.organisation.revenue_account_id)
        return parse_document(entity, self.create_row(f"{entity}s", payload, unitdp=4))

    def fetch_balance(self, record: RemoteRecord) -> Decimal:
        rows = self.fetch_rows(f"{payloads.ENTITY_BY_RECORD_TYPE[record.type]}s/{record.id}")
        field_name = "AmountDue" if record.type == RecordType.INVOICE else "RemainingCredit"
        return Decimal(rows[0][field_name]) if rows else ZERO

    def list_payments(self, transfer: Transfer) -> list[Json]:
        return self.fetch_rows("Payments", where=f'Reference=="{transfer.reference}"')

    def find_payment(self, payment: Transfer) -> RemoteRecord | None:
        if rows := self.list_payments(payment):
            return RemoteRecord(RecordType.PAYMENT, rows[0]["PaymentID"])
        condition = f'Contact.ContactID==guid("{payment.contact_id}") AND Date==DateTime({payment.date:%Y,%m,%d})'
        for row in self.fetch_rows("Overpayments", where=condition, page=1):  # Only a paged response has the lines.
            if any(payment.reference in line.get("Description", "") for line in row["LineItems"]):
                return RemoteRecord(RecordType.ADVANCE, row["OverpaymentID"])
        return None

    def create_payment(self, payment: Transfer, invoice: RemoteRecord | None) -> RemoteRecord:
        if invoice:
            row = self.create_row("Payments", payloads.build_payment(payment, invoice, payment.amount))
            return RemoteRecord(RecordType.PAYMENT, row["PaymentID"])
        row = self.create_row("BankTransactions", payloads.build_overpayment(payment))
        return RemoteRecord(RecordType.ADVANCE, row["OverpaymentID"])

    def allocate_credit(
        self, credit: RemoteRecord, invoice: RemoteRecord, amount: Decimal, allocation_date: date
    ) -> None:
        payload = {"Invoice": {"InvoiceID": invoice.id}, "Amount": amount, "Date": allocation_date.isoformat()}
        self.create_row(f"{payloads.ENTITY_BY_RECORD_TYPE[credit.type]}s/{credit.id}/Allocations", payload)

    def fetch_refunded_amount(self, refund: Transfer) -> Decimal:
        return sum((row["Amount"] for row in self.list_payments(refund)), ZERO)

    def refund_credit(self, credit: RemoteRecord, refund: Transfer, amount: Decimal) -> None:
        self.create_row("Payments", payloads.build_payment(refund, credit, amount))
