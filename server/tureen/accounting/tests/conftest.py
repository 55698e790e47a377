from dataclasses import dataclass, field
from datetime import timedelta

import pytest
import requests

from dev.mock_accounting.models import MockCompany
from dev.mock_accounting.onboarding import connect_mock_provider, save_suggested_mapping
from dev.mock_accounting.transport import call_mock_view, route_in_process
from tests.support.jobs import run_queued_jobs
from tureen.accounting.tasks import resume_accounting_syncs
from tureen.billing.tests.factories import create_contracted_event


@dataclass
class Network:
    """Records the requests to the mock providers. Each of `write_handlers` answers one API write in their place."""

    requests: list = field(default_factory=list)
    write_handlers: list = field(default_factory=list)

    def handle_request(self, request):
        self.requests.append(request)
        is_api_write = request.method != "GET" and request.headers["Authorization"].startswith("Bearer")
        handler = self.write_handlers.pop(0) if is_api_write and self.write_handlers else call_mock_view
        return handler(request)

    def answer_writes(self, response, count=1):
        self.write_handlers += [lambda request: response] * count

    def lose_write_responses(self, count):
        def save_then_time_out(request):
            call_mock_view(request)
            raise requests.ReadTimeout

        self.write_handlers += [save_then_time_out] * count


@dataclass
class Books:
    """Reads a mock company in the same terms for both providers."""

    company: MockCompany

    def choose_value(self, *, xero, quickbooks):
        return xero if self.company.provider == "xero" else quickbooks

    def list_rows(self, entity):
        self.company.refresh_from_db()
        return self.company.list_rows(entity)

    def replace_rows(self, entity, rows):
        self.company.refresh_from_db()
        self.company.rows_by_entity[entity] = rows
        self.company.save()

    def list_values(self, **paths):
        entity, field_name = self.choose_value(**paths).split(".")
        return [row[field_name] for row in self.list_rows(entity)]

    @property
    def contact_names(self):
        return self.list_values(xero="Contact.Name", quickbooks="Customer.DisplayName")

    @property
    def invoice_totals(self):
        return self.list_values(xero="Invoice.Total", quickbooks="Invoice.TotalAmt")

    @property
    def amounts_due(self):
        return self.list_values(xero="Invoice.AmountDue", quickbooks="Invoice.Balance")

    @property
    def unallocated_credit(self):
        return sum(
            self.list_values(xero="CreditNote.RemainingCredit", quickbooks="CreditMemo.RemainingCredit")
            + self.list_values(xero="Overpayment.RemainingCredit", quickbooks="Payment.UnappliedAmt")
        )

    @property
    def bank_balance(self):
        amounts = self.list_values(xero="Overpayment.Total", quickbooks="Payment.TotalAmt")
        if self.company.provider == "xero":
            amounts += [row["Amount"] if "Invoice" in row else -row["Amount"] for row in self.list_rows("Payment")]
        return round(sum(amounts) - sum(row["Line"][0]["Amount"] for row in self.list_rows("Purchase")), 2)


@pytest.fixture(autouse=True)
def network():
    network = Network()
    with route_in_process(network.handle_request):
        yield network


@pytest.fixture(params=["quickbooks", "xero"])
def provider(request):
    return request.param


@pytest.fixture
def books(owner, provider):
    company = connect_mock_provider(owner, provider)
    save_suggested_mapping(owner.business)
    return Books(company)


@pytest.fixture
def event(business):
    """1,000 at 9%: 1,090 with tax, and a deposit of 327."""
    return create_contracted_event(business, headcount=20, price_per_head=50, client__name="Corrib Architects")


@pytest.fixture
def run_worker_after(clock):
    def run_worker(**delay):
        clock.shift(timedelta(**delay))
        resume_accounting_syncs(timestamp=0)
        run_queued_jobs()

    return run_worker
