from decimal import Decimal

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from tureen.accounts.models import Business
from tureen.core.formats import format_money


def validate_amount(amount: Decimal, *, max_amount: Decimal, business: Business, field_name: str = "amount") -> None:
    if not 0 < amount <= max_amount:
        message = _("Enter an amount above zero and up to %(amount)s.") % {"amount": format_money(max_amount, business)}
        raise ValidationError({field_name: message})
