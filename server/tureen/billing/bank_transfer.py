from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property, lru_cache
from typing import Any

from django.utils.translation import gettext as _
from segno import QRCode
from segno.helpers import make_epc_qr
from stdnum import bic, iban

from tureen.billing.snapshots import Seller
from tureen.core.qr_codes import QR_CODE_COLOR
from tureen.core.text import omit_empty_values

MAX_EPC_NAME_LENGTH = 70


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

    def build_qr_code(self) -> QRCode | None:
        if self.seller.currency != "EUR" or not self.has_iban:
            return None
        try:
            return build_epc_qr_code(
                name=self.account_name[:MAX_EPC_NAME_LENGTH],
                iban=iban.compact(self.seller.bank_account_number),
                amount=self.amount,
                text=self.reference,
                bic=bic.compact(self.seller.bank_code) if bic.is_valid(self.seller.bank_code) else None,
            )
        except ValueError:  # The amount or the encoded text exceeds the format's limits.
            return None


@lru_cache(maxsize=64)  # Each page of a preview renders the invoice's HTML.
def build_epc_qr_code(**fields: Any) -> QRCode:
    return make_epc_qr(**fields)


def get_bank_transfer(seller: Seller, *, amount: Decimal, reference: str) -> BankTransfer | None:
    return BankTransfer(seller, amount, reference) if seller.bank_account_number and amount > 0 else None
