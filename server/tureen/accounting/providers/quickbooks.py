from datetime import date
from decimal import Decimal
from typing import Any

import requests

from tureen.accounting.errors import DuplicateRecordError, ProviderRejectedError, ProviderUnavailableError
from tureen.accounting.providers import quickbooks_payloads as payloads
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

MINOR_VERSION = 75
PAGE_SIZE = 1000
DUPLICATE_NAME_CODE = "6240"
BALANCE_FIELD_BY_RECORD_TYPE = {
    RecordType.INVOICE: ("Invoice", "Balance"),
    RecordType.CREDIT_NOTE: ("CreditMemo", "RemainingCredit"),
    RecordType.ADVANCE: ("Payment", "UnappliedAmt"),
}


def quote_literal(text: str) -> str:
    return "'" + text.replace("\\", "\\\\").replace("'", "\\'") + "'"


def get_document_entity(document: SalesDocument) -> str:
    return "CreditMemo" if document.is_credit_note else "Invoice"


def parse_document(row: Json) -> RemoteDocument:
    return RemoteDocument(row["Id"], row["CustomerRef"]["value"], Decimal(row["TotalAmt"]))


def parse_tax_code(row: Json, percent_by_rate_id: dict[str, str]) -> TaxCode:
    rate_ids = [detail["TaxRateRef"]["value"] for detail in row.get("SalesTaxRateList", {}).get("TaxRateDetail", [])]
    component_rates = {rate_id: percent_by_rate_id.get(rate_id, "0") for rate_id in rate_ids}
    return TaxCode(row["Id"], row["Name"], sum(map(Decimal, component_rates.values()), ZERO), component_rates)


def sum_linked_amounts(lines: list[Json], links: list[Json]) -> Decimal:
    return sum((line["Amount"] for line in lines if line["LinkedTxn"] == links), ZERO)


class QuickBooksClient(ProviderClient):
    def raise_for_errors(self, response: requests.Response, content: Any) -> None:
        fault = content.get("Fault") or content.get("QueryResponse", {}).get("Fault") or {}
        if response.ok and not fault:
            return
        errors = fault.get("Error", [])
        codes = [error.get("code") for error in errors]
        message = f"HTTP {response.status_code} with {codes=}, intuit_tid={response.headers.get('intuit_tid')}"
        if fault.get("type") == "SystemFault":
            raise ProviderUnavailableError(message, provider=self.provider)
        detail = " ".join(error.get("Detail") or error["Message"] for error in errors) or f"HTTP {response.status_code}"
        error_class = DuplicateRecordError if DUPLICATE_NAME_CODE in codes else ProviderRejectedError
        raise error_class(message, provider=self.provider, detail=detail)

    def send_company_request(self, realm_id: str, path: str, body: Json | None = None, **params: object) -> Any:
        params["minorversion"] = MINOR_VERSION
        method = "POST" if body else "GET"
        return self.send_request(method, f"/v3/company/{realm_id}/{path}", params=params, headers={}, body=body)

    def fetch_rows(self, entity: str, **filters: str) -> list[Json]:
        """Return the active rows of `entity` whose fields equal `filters`."""
        conditions = " AND ".join(f"{name} = {quote_literal(value)}" for name, value in filters.items())
        statement = f"SELECT * FROM {entity} WHERE {conditions}" if filters else f"SELECT * FROM {entity}"
        rows: list[Json] = []
        while True:
            query = f"{statement} STARTPOSITION {len(rows) + 1} MAXRESULTS {PAGE_SIZE}"
            content = self.send_company_request(self.organisation.remote_id, "query", query=query)
            page = content["QueryResponse"].get(entity, [])
            rows += page
            if len(page) < PAGE_SIZE:
                return rows

    def save_row(self, entity: str, payload: Json) -> Json:
        request_id = self.build_idempotency_key(entity, payload)
        content = self.send_company_request(self.organisation.remote_id, entity.lower(), payload, requestid=request_id)
        return dict(content[entity])

    def fetch_company(self, realm_id: str) -> Json:
        return dict(self.send_company_request(realm_id, f"companyinfo/{realm_id}")["CompanyInfo"])

    def revoke_grant(self) -> None:
        self.post_revocation(json={"token": self.connection.refresh_token})

    def list_organisations(self, realm_id: str) -> list[Option]:
        return [Option(realm_id, self.fetch_company(realm_id)["CompanyName"])] if realm_id.isdecimal() else []

    def fetch_settings(self) -> OrganisationSettings:
        preferences = self.send_company_request(self.organisation.remote_id, "preferences")["Preferences"]
        percent_by_rate_id = {row["Id"]: str(row.get("RateValue", 0)) for row in self.fetch_rows("TaxRate")}
        return OrganisationSettings(
            country=self.fetch_company(self.organisation.remote_id)["Country"],
            currency=preferences["CurrencyPrefs"]["HomeCurrency"]["value"],
            revenue_accounts=[Option(row["Id"], row["Name"]) for row in self.fetch_rows("Item", Type="Service")],
            payment_accounts=[Option(row["Id"], row["Name"]) for row in self.fetch_rows("Account", AccountType="Bank")],
            tax_codes=[parse_tax_code(row, percent_by_rate_id) for row in self.fetch_rows("TaxCode")],
        )

    def find_contact(self, name: str) -> str | None:
        rows = self.fetch_rows("Customer", DisplayName=payloads.build_display_name(name))
        return rows[0]["Id"] if rows else None

    def create_contact(self, name: str, client: Client) -> str:
        return str(self.save_row("Customer", payloads.build_customer(name, client))["Id"])

    def find_document(self, document: SalesDocument) -> RemoteDocument | None:
        rows = self.fetch_rows(get_document_entity(document), DocNumber=document.number)
        return parse_document(rows[0]) if rows else None

    def create_document(self, document: SalesDocument) -> RemoteDocument:
        payload = payloads.build_document(document, self.organisation)
        return parse_document(self.save_row(get_document_entity(document), payload))

    def fetch_balance(self, record: RemoteRecord) -> Decimal:
        entity, field_name = BALANCE_FIELD_BY_RECORD_TYPE[record.type]
        rows = self.fetch_rows(entity, Id=record.id)
        return Decimal(rows[0][field_name]) if rows else ZERO

    def find_payment(self, payment: Transfer) -> RemoteRecord | None:
        # Any QuickBooks payment has an unapplied amount, so ADVANCE is also correct for an applied one.
        rows = self.fetch_rows("Payment", PaymentRefNum=payment.reference)
        return RemoteRecord(RecordType.ADVANCE, rows[0]["Id"]) if rows else None

    def create_payment(self, payment: Transfer, invoice: RemoteRecord | None) -> RemoteRecord:
        lines = [payloads.build_linked_line("Invoice", invoice.id, payment.amount)] if invoice else []
        row = self.save_row("Payment", payloads.build_payment(payment, lines))
        return RemoteRecord(RecordType.PAYMENT if invoice else RecordType.ADVANCE, row["Id"])

    def allocate_credit(
        self, credit: RemoteRecord, invoice: RemoteRecord, amount: Decimal, allocation_date: date
    ) -> None:
        self.link_credit(credit, payloads.build_linked_line("Invoice", invoice.id, amount), allocation_date)

    def link_credit(self, credit: RemoteRecord, debit_line: Json, link_date: date) -> None:
        """Link a credit memo through a new payment of zero, or add `debit_line` to an unapplied payment."""
        if credit.type == RecordType.CREDIT_NOTE:
            [credit_memo] = self.fetch_rows("CreditMemo", Id=credit.id)
            payment = {"CustomerRef": credit_memo["CustomerRef"], "TotalAmt": 0, "TxnDate": link_date.isoformat()}
            lines = [debit_line, payloads.build_linked_line("CreditMemo", credit.id, debit_line["Amount"])]
        else:
            [payment] = self.fetch_rows("Payment", Id=credit.id)
            # An update replaces all the lines, and a linked transaction has one line.
            existing_lines, links = payment.get("Line", []), debit_line["LinkedTxn"]
            lines = [line for line in existing_lines if line["LinkedTxn"] != links]
            lines.append(debit_line | {"Amount": debit_line["Amount"] + sum_linked_amounts(existing_lines, links)})
        self.save_row("Payment", payment | {"Line": lines})

    def fetch_refunded_amount(self, refund: Transfer) -> Decimal:
        expenses = self.fetch_rows("Purchase", DocNumber=refund.reference)
        if not expenses:
            return ZERO
        payments = self.fetch_rows("Payment", CustomerRef=refund.contact_id)
        lines = [line for payment in payments for line in payment.get("Line", [])]
        return sum_linked_amounts(lines, [{"TxnId": expenses[0]["Id"], "TxnType": "Expense"}])

    def refund_credit(self, credit: RemoteRecord, refund: Transfer, amount: Decimal) -> None:
        expenses = self.fetch_rows("Purchase", DocNumber=refund.reference)
        expense = expenses[0] if expenses else self.create_refund_expense(refund)
        self.link_credit(credit, payloads.build_linked_line("Expense", expense["Id"], amount), refund.date)

    def create_refund_expense(self, refund: Transfer) -> Json:
        receivable_account = self.fetch_rows("Account", AccountType="Accounts Receivable")[0]
        return self.save_row("Purchase", payloads.build_refund_expense(refund, receivable_account["Id"]))
