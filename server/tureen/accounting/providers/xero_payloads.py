from decimal import Decimal

from tureen.accounting.providers.types import Json, RecordType, RemoteRecord, SalesDocument, Transfer
from tureen.crm.models import Client

MAX_REFERENCE_LENGTH = 255
ENTITY_BY_RECORD_TYPE = {
    RecordType.INVOICE: "Invoice",
    RecordType.CREDIT_NOTE: "CreditNote",
    RecordType.ADVANCE: "Overpayment",
}


def build_contact(name: str, client: Client) -> Json:
    address = {
        "AddressType": "POBOX",  # Xero's name for the billing address.
        "AddressLine1": client.address_line1,
        "AddressLine2": client.address_line2,
        "City": client.city,
        "Region": client.region,
        "PostalCode": client.postal_code,
        "Country": client.country,
    }
    return {
        "Name": name,
        "ContactNumber": str(client.id),
        "EmailAddress": client.email,
        "TaxNumber": client.tax_reg_no,
        "Addresses": [address],
    }


def build_document(document: SalesDocument, account_code: str) -> Json:
    payload: Json = {
        "Contact": {"ContactID": document.contact_id},
        "Date": document.issue_date.isoformat(),
        "CurrencyCode": document.currency,
        "Reference": document.reference[:MAX_REFERENCE_LENGTH],
        "Status": "AUTHORISED",
        "LineAmountTypes": "Exclusive",
        "LineItems": [
            {
                "Description": line.description,
                "Quantity": line.quantity,
                "UnitAmount": line.unit_price,
                "AccountCode": account_code,
                "TaxType": line.tax_code.id,
                "TaxAmount": line.tax,
            }
            for line in document.lines
        ],
    }
    if document.is_credit_note:
        return payload | {"Type": "ACCRECCREDIT", "CreditNoteNumber": document.number}
    return payload | {"Type": "ACCREC", "InvoiceNumber": document.number, "DueDate": document.due_date.isoformat()}


def build_payment(transfer: Transfer, target: RemoteRecord, amount: Decimal) -> Json:
    """A payment on an invoice is a receipt. A payment on a credit note or overpayment is a refund."""
    entity = ENTITY_BY_RECORD_TYPE[target.type]
    return {
        entity: {f"{entity}ID": target.id},
        "Account": {"AccountID": transfer.account_id},
        "Date": transfer.date.isoformat(),
        "Amount": amount,
        "Reference": transfer.reference,
    }


def build_overpayment(payment: Transfer) -> Json:
    """The reference is in the line, because this type of bank transaction does not support `Reference`."""
    return {
        "Type": "RECEIVE-OVERPAYMENT",
        "Contact": {"ContactID": payment.contact_id},
        "BankAccount": {"AccountID": payment.account_id},
        "Date": payment.date.isoformat(),
        "LineAmountTypes": "NoTax",
        "LineItems": [{"Description": f"{payment.reference} {payment.description}", "LineAmount": payment.amount}],
    }
