from typing import Any

from django.db import migrations, models
from django.db.models import Q

TAX_ON_RECEIPT_COUNTRIES = (
    "AE AT BE BG CY CZ DE DK EE ES FI FR GB GR HR HU IE IN IT LT LU LV MT NL PL PT RO SA SE SI SK"
)


def store_tax_rules(apps: Any, schema_editor: Any) -> None:
    has_taxed_advance = Q(event__tax_entries__kind="advance")
    has_invoice_under_rule = Q(event__invoices__seller_data__country__in=TAX_ON_RECEIPT_COUNTRIES.split())
    payments = apps.get_model("billing", "Payment").objects.filter(status__in=["paid", "refunded"])
    payments.filter(has_taxed_advance | has_invoice_under_rule).update(is_tax_due_on_receipt=True)


class Migration(migrations.Migration):
    dependencies = [("billing", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="payment",
            name="is_tax_due_on_receipt",
            field=models.BooleanField(default=False, help_text="The event's rule, stored on receipt."),
        ),
        migrations.RunPython(store_tax_rules, migrations.RunPython.noop),
    ]
