from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property

import segno
from django.utils.translation import gettext as _
from stdnum import bic, iban

from tureen.billing.snapshots import Seller
from tureen.core.money import round_money
from tureen.core.qr_codes import QR_CODE_COLOR
from tureen.core.text import collapse_whitespace, omit_empty_values

MAX_EPC_NAME_LENGTH = 70
MAX_EPC_TEXT_LENGTH = 140
MAX_EPC_PAYLOAD_BYTES = 331
MAX_EPC_AMOUNT = Decimal("999999999.99")
EPC_MASK_PATTERN = 2  # Readers accept all eight patterns, and scoring them takes most of Segno's time.


@dataclass(frozen=True)
class BankTransfer:
    """Instructions to pay `amount` into the seller's account."""

    seller: Seller
    amount: Decimal
    reference: str

    @property
    def account_name(self) -> str:
        return self.seller.bank_account_name or self.seller.name

    @cached_property
    def has_iban(self) -> bool:
        return iban.is_valid(self.seller.bank_account_number)

    @property
    def details(self) -> list[tuple[str, str]]:
        """Label and value rows in the active language."""
        account_number, bank_code = self.seller.bank_account_number, self.seller.bank_code
        if self.has_iban:
            account_rows = [("IBAN", iban.format(account_number)), ("BIC", bank_code)]
        else:
            account_rows = [(_("Account number"), account_number), (_("Bank code"), bank_code)]
        rows = [(_("Account name"), self.account_name), *account_rows, (_("Reference"), self.reference)]
        return omit_empty_values(rows)

    def render_qr_code(self) -> str:
        """Return the EPC QR code as a data URI, or an empty string if this is not a SEPA transfer."""
        qr_code = self.build_qr_code()
        return qr_code.png_data_uri(scale=8, border=2, dark=QR_CODE_COLOR) if qr_code else ""

    def build_qr_code(self) -> segno.QRCode | None:
        if self.seller.currency != "EUR" or not self.has_iban or self.amount > MAX_EPC_AMOUNT:
            return None
        payload = self.encode_epc_fields()
        if len(payload) > MAX_EPC_PAYLOAD_BYTES:
            return None
        return segno.make_qr(payload, error="m", boost_error=False, mask=EPC_MASK_PATTERN)

    def encode_epc_fields(self) -> bytes:
        """Return the payload that the European Payments Council specifies in EPC069-12."""
        bank_code = self.seller.bank_code
        fields = {
            "service_tag": "BCD",
            "version": "002",
            "character_set": "1",  # UTF-8.
            "identification": "SCT",
            "bic": bic.compact(bank_code) if bic.is_valid(bank_code) else "",
            "name": collapse_whitespace(self.account_name)[:MAX_EPC_NAME_LENGTH],
            "iban": iban.compact(self.seller.bank_account_number),
            "amount": f"EUR{round_money(self.amount, 'EUR')}",
            "purpose": "",
            "creditor_reference": "",
            "remittance_text": collapse_whitespace(self.reference)[:MAX_EPC_TEXT_LENGTH],
        }
        return "\n".join(fields.values()).encode()


def get_bank_transfer(seller: Seller, *, amount: Decimal, reference: str) -> BankTransfer | None:
    return BankTransfer(seller, amount, reference) if seller.bank_account_number and amount > 0 else None
