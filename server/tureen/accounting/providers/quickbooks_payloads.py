from collections import defaultdict
from decimal import Decimal

from tureen.accounting.models import AccountingOrganisation
from tureen.accounting.providers.types import Json, SalesDocument, SalesLine, Transfer
from tureen.core.money import ZERO, round_money
from tureen.crm.models import Client


def build_display_name(name: str) -> str:
    return name.replace(":", "-")  # A colon separates a customer from its sub-customers.


def build_customer(name: str, client: Client) -> Json:
    address = {
        "Line1": client.address_line1,
        "Line2": client.address_line2,
        "City": client.city,
        "CountrySubDivisionCode": client.region,
        "PostalCode": client.postal_code,
        "Country": client.country,
    }
    email = {"PrimaryEmailAddr": {"Address": client.email}} if client.email else {}
    return {"DisplayName": build_display_name(name), "BillAddr": address, **email}


def build_document(document: SalesDocument, organisation: AccountingOrganisation) -> Json:
    is_us_company = organisation.country == "US"
    payload: Json = {
        "CustomerRef": {"value": document.contact_id},
        "DocNumber": document.number,
        "TxnDate": document.issue_date.isoformat(),
        "CurrencyRef": {"value": document.currency},
        "PrivateNote": document.reference,
        "Line": [build_sales_line(line, organisation.revenue_account_id, is_us_company) for line in document.lines],
        "TxnTaxDetail": {"TotalTax": sum(line.tax for line in document.lines)},
    }
    if not document.is_credit_note:
        payload["DueDate"] = document.due_date.isoformat()
    if not is_us_company:
        payload["GlobalTaxCalculation"] = "TaxExcluded"
        payload["TxnTaxDetail"]["TaxLine"] = build_tax_lines(document)
    elif taxed_lines := [line for line in document.lines if line.tax]:
        # A US document has one tax code.
        payload["TxnTaxDetail"]["TxnTaxCodeRef"] = {"value": max(taxed_lines, key=lambda line: line.tax).tax_code.id}
    return payload


def build_sales_line(line: SalesLine, item_id: str, is_us_company: bool) -> Json:
    us_tax_code = "TAX" if line.tax_code.rate else "NON"
    return {
        "DetailType": "SalesItemLineDetail",
        "Amount": line.net,
        "Description": line.description,
        "SalesItemLineDetail": {
            "ItemRef": {"value": item_id},
            "Qty": line.quantity,
            "UnitPrice": line.unit_price,
            "TaxCodeRef": {"value": us_tax_code if is_us_company else line.tax_code.id},
        },
    }


def build_tax_lines(document: SalesDocument) -> list[Json]:
    """Divide each line's tax among its code's component rates, so that the shares sum to Tureen's amount."""
    net_by_component: defaultdict[tuple[str, Decimal], Decimal] = defaultdict(Decimal)
    tax_by_component: defaultdict[tuple[str, Decimal], Decimal] = defaultdict(Decimal)
    for line in document.lines:
        percents = {rate_id: Decimal(percent) for rate_id, percent in line.tax_code.component_rates.items()}
        remaining_tax, remaining_percent = line.tax, sum(percents.values(), ZERO)
        for rate_id, percent in percents.items():
            tax = (
                round_money(remaining_tax * percent / remaining_percent, document.currency)
                if remaining_percent
                else remaining_tax
            )
            net_by_component[rate_id, percent] += line.net
            tax_by_component[rate_id, percent] += tax
            remaining_tax -= tax
            remaining_percent -= percent
    return [
        {
            "DetailType": "TaxLineDetail",
            "Amount": tax_by_component[rate_id, percent],
            "TaxLineDetail": {
                "TaxRateRef": {"value": rate_id},
                "PercentBased": True,
                "TaxPercent": percent,
                "NetAmountTaxable": net,
            },
        }
        for (rate_id, percent), net in net_by_component.items()
    ]


def build_linked_line(transaction_type: str, transaction_id: str, amount: Decimal) -> Json:
    return {"Amount": amount, "LinkedTxn": [{"TxnId": transaction_id, "TxnType": transaction_type}]}


def build_payment(payment: Transfer, lines: list[Json]) -> Json:
    return {
        "CustomerRef": {"value": payment.contact_id},
        "DepositToAccountRef": {"value": payment.account_id},
        "TotalAmt": payment.amount,
        "TxnDate": payment.date.isoformat(),
        "PaymentRefNum": payment.reference,
        "PrivateNote": payment.description,
        "Line": lines,
    }


def build_refund_expense(refund: Transfer, receivable_account_id: str) -> Json:
    """A refund debits accounts receivable. A RefundReceipt would reduce the revenue a second time."""
    detail = {"AccountRef": {"value": receivable_account_id}, "CustomerRef": {"value": refund.contact_id}}
    return {
        "PaymentType": "Cash",
        "AccountRef": {"value": refund.account_id},
        "EntityRef": {"value": refund.contact_id, "type": "Customer"},
        "DocNumber": refund.reference,
        "TxnDate": refund.date.isoformat(),
        "PrivateNote": refund.description,
        "Line": [
            {
                "DetailType": "AccountBasedExpenseLineDetail",
                "Amount": refund.amount,
                "AccountBasedExpenseLineDetail": detail,
            }
        ],
    }
