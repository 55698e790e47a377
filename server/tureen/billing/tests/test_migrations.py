from importlib import import_module

import pytest
from django.apps import apps

from tureen.billing.tests.factories import create_issued_invoice, create_two_rate_event, record_transfer

pytestmark = pytest.mark.django_db

tax_rule_migration = import_module("tureen.billing.migrations.0002_payment_is_tax_due_on_receipt")


@pytest.mark.parametrize("is_invoiced", [False, True])
@pytest.mark.parametrize(("country", "expected"), [("DE", True), ("US", False)])
def test_existing_payment_gets_the_tax_rule_of_its_event(is_invoiced, country, expected):
    event = create_two_rate_event(country=country)
    if is_invoiced:
        create_issued_invoice(event)
    record_transfer(event, 100)
    event.payments.update(is_tax_due_on_receipt=False)
    tax_rule_migration.store_tax_rules(apps, None)
    assert event.payments.get().is_tax_due_on_receipt is expected
