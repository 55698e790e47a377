"""EN 16931 data of an issued invoice, as Factur-X and UBL. Keys are the standard's business term (BT) numbers."""

import re
from decimal import Decimal
from typing import Any, Literal

from stdnum import iban
from stdnum.eu import vat

from tureen.billing.models import Invoice
from tureen.billing.snapshots import InvoiceLine, Party, Seller
from tureen.core.money import round_money

TYPE_CODES_BY_KIND: dict[str, str] = {
    Invoice.Kind.FINAL: "380",
    Invoice.Kind.CANCELLATION: "380",
    Invoice.Kind.CREDIT_NOTE: "381",
    Invoice.Kind.DEPOSIT: "386",
}
UNIT_CODE_PIECE = "C62"
PAYMENT_CODE_TRANSFER = "30"
NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def generate_invoice_xml(invoice: Invoice, flavor: Literal["factur-x", "ubl-2.1"]) -> bytes:
    import facturx

    # The library's Schematron check posts the invoice to a server, so the tests run those rules instead.
    data = replace_non_xml_characters(build_invoice_data(invoice))
    return bytes(facturx.generate_xml(data, flavor=flavor, level="en16931", check_xsd=False, check_schematron=False))


def replace_non_xml_characters(value: Any) -> Any:
    if isinstance(value, dict):
        return {key: replace_non_xml_characters(item) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_non_xml_characters(item) for item in value]
    return NON_XML_CHARACTERS.sub(" ", value) if isinstance(value, str) else value


def format_amount(amount: Decimal, seller: Seller) -> str:
    return f"{round_money(amount, seller.currency):f}"


def get_tax_category_code(tax_rate: Decimal) -> str:
    """Return `Z` for the zero rate, and `S` for standard and reduced rates alike."""
    return "S" if tax_rate else "Z"


def build_invoice_data(invoice: Invoice) -> dict[str, Any]:
    seller, totals, credited_invoice = invoice.seller, invoice.totals, invoice.credited_invoice
    data: dict[str, Any] = {
        "BT-1": invoice.number,
        "BT-2": invoice.issue_date,
        "BT-3": TYPE_CODES_BY_KIND[invoice.kind],
        "BT-5": seller.currency,
        "BT-9": invoice.due_date,
        "BT-10": invoice.buyer.reference,
        "BT-72": invoice.supply_date,
        "BT-83": invoice.number,
        "BT-106": format_amount(totals.net, seller),
        "BT-109": format_amount(totals.net, seller),
        "BT-110": format_amount(totals.tax, seller),
        "BT-112": format_amount(totals.gross, seller),
        "BT-113": format_amount(totals.gross - invoice.payable_amount, seller),
        "BT-115": format_amount(invoice.payable_amount, seller),
        "BG-4": build_party_data(seller, seller.country),
        "BG-7": build_party_data(invoice.buyer, invoice.buyer.country or seller.country),
        "BG-23": [
            {
                "BT-116": format_amount(rate_total.net, seller),
                "BT-117": format_amount(rate_total.tax, seller),
                "BT-118": get_tax_category_code(rate_total.tax_rate),
                "BT-119": f"{rate_total.tax_rate.normalize():f}",
            }
            for rate_total in totals.by_rate
        ],
        "BG-25": [build_line_data(line, number, seller) for number, line in enumerate(invoice.lines, start=1)],
    }
    if credited_invoice:
        data["BG-1"] = [{"BT-22": invoice.credit_reason}]
        data["BG-3"] = [{"BT-25": credited_invoice.number, "BT-26": credited_invoice.issue_date}]
    elif seller.bank_account_number:
        data["BT-81"] = PAYMENT_CODE_TRANSFER
        data["BT-84"] = iban.compact(seller.bank_account_number)
        data["BT-85"] = seller.bank_account_name
        data["BT-86"] = seller.bank_code
    return data


def build_party_data(party: Party, country: str) -> dict[str, str]:
    data = {
        "name": party.name,
        "addr_l1": party.address_line1,
        "addr_l2": party.address_line2,
        "city": party.city,
        "country_subdivision": party.region,
        "postcode": party.postal_code,
        "country_code": country,
    }
    # Rule BR-CO-09 requires the country prefix, which owners often omit. Greece's prefix is not its country code.
    candidates = [party.tax_reg_no, ("EL" if country == "GR" else country) + party.tax_reg_no]
    if vat_number := next(filter(vat.is_valid, candidates), None):
        return {**data, "vat_identifier": vat.compact(vat_number)}
    return {**data, "tax_identifier": party.tax_reg_no, "legal_identifier": party.tax_reg_no}


def build_line_data(line: InvoiceLine, line_number: int, seller: Seller) -> dict[str, str]:
    quantity = -line.quantity if line.unit_price < 0 else line.quantity  # Rule BR-27 forbids a negative price.
    return {
        "BT-126": str(line_number),
        "BT-129": f"{quantity.normalize():f}",
        "BT-130": UNIT_CODE_PIECE,
        "BT-131": format_amount(line.net, seller),
        "BT-146": format_amount(abs(line.unit_price), seller),
        "BT-151": get_tax_category_code(line.tax_rate),
        "BT-152": f"{line.tax_rate.normalize():f}",
        "BT-153": line.label,
        "BT-154": line.description,
    }
