import pytest

from tureen.billing.tests.factories import create_contracted_event


@pytest.fixture
def event(business):
    """A contracted event of 50 guests at 58.00: 2,900.00 net and 3,161.00 with 9% tax."""
    return create_contracted_event(business)
