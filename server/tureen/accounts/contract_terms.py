from django.utils.translation import gettext as _


def get_default_contract_terms() -> str:
    """Return the terms for a business whose `contract_terms` is empty, in the active language."""
    clauses = [
        _("The caterer will provide the menu in this contract at the date, time and venue shown, for the price shown."),
        _(
            "The booking is confirmed once this contract is signed and any deposit is paid. "
            "The balance is due by the date on the invoice. Nothing is charged automatically."
        ),
        _(
            "The client will give the final number of guests at least 7 days before the event. "
            "Agreed changes are charged at the prices shown."
        ),
        _(
            "The client will tell the caterer about every allergy and dietary need before the event. "
            "The kitchen handles allergens, so any dish may contain traces of them."
        ),
        _(
            "Either party may cancel in writing. If the client cancels, the caterer may keep as much of the deposit "
            "as covers its costs. If the caterer cancels, it refunds everything paid."
        ),
    ]
    return "\n\n".join(f"{number}. {clause}" for number, clause in enumerate(clauses, start=1))
