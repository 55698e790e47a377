from decimal import Decimal

from tureen.accounting.errors import NumberInUseError, TaxRateUnmappedError, TotalMismatchError
from tureen.accounting.models import AccountingOrganisation
from tureen.accounting.providers.base import ProviderClient
from tureen.accounting.providers.types import RecordType, RemoteRecord, SalesDocument, SalesLine
from tureen.billing.models import Invoice
from tureen.billing.snapshots import InvoiceLine
from tureen.core.formats import format_money

MAX_DESCRIPTION_LENGTH = 4000


def find_or_create_document(api: ProviderClient, invoice: Invoice, contact_id: str) -> RemoteRecord:
    document = SalesDocument(
        is_credit_note=invoice.is_credit_note,
        number=invoice.number,
        contact_id=contact_id,
        issue_date=invoice.issue_date,
        due_date=invoice.due_date,
        currency=invoice.seller.currency,
        reference=invoice.buyer.reference or invoice.event.title,
        lines=[build_sales_line(line, api.organisation) for line in invoice.lines],
    )
    remote_document = api.find_document(document) or api.create_document(document)
    if remote_document.contact_id != contact_id:
        raise NumberInUseError(f"number={invoice.number} belongs to another contact", provider=api.provider)
    if remote_document.total != invoice.totals.gross:
        raise TotalMismatchError(
            f"the total of remote id={remote_document.id} differs from invoice id={invoice.id}",
            provider=api.provider,
            remote_total=format_money(remote_document.total, invoice.seller),
            total=format_money(invoice.totals.gross, invoice.seller),
        )
    return RemoteRecord(RecordType.CREDIT_NOTE if invoice.is_credit_note else RecordType.INVOICE, remote_document.id)


def build_sales_line(line: InvoiceLine, organisation: AccountingOrganisation) -> SalesLine:
    # The providers multiply the quantity by the unit price, so a rounded net amount is sent as one unit.
    is_exact = line.quantity > 0 and line.quantity * line.unit_price == line.net
    tax_code = organisation.find_tax_code(line.tax_rate)
    if tax_code is None:
        raise TaxRateUnmappedError(f"tax_rate={line.tax_rate} has no tax code", provider=organisation.provider)
    return SalesLine(
        description=f"{line.label}\n{line.description}".strip()[:MAX_DESCRIPTION_LENGTH],
        quantity=line.quantity if is_exact else Decimal(1),
        unit_price=line.unit_price if is_exact else line.net,
        net=line.net,
        tax=line.tax,
        tax_code=tax_code,
    )
