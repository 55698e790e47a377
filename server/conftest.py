import pytest
import time_machine
from django.db import connection
from django.utils import translation
from hypothesis import settings as hypothesis_settings

from tests.support.clients import create_api_client
from tests.support.clock import START_TIME
from tureen.accounts.models import Role
from tureen.accounts.tests.factories import BusinessFactory, UserFactory
from tureen.events.tests.factories import EventFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def activate_english():
    """The test client leaves the language of its last request active."""
    translation.activate("en")


@pytest.fixture(autouse=True)
def clock():
    """Start each test at START_TIME, so that no result depends on the real date or time of day."""
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture
def concurrent_db(transactional_db):
    """A database whose commits other threads can see. Django's flush skips the unmanaged job table."""
    yield
    with connection.cursor() as cursor:
        cursor.execute("TRUNCATE procrastinate_jobs CASCADE")


@pytest.fixture
def business(db):
    return BusinessFactory()


@pytest.fixture
def other_business(db):
    return BusinessFactory()


@pytest.fixture
def owner(business):
    return UserFactory(business=business, role=Role.OWNER)


@pytest.fixture
def manager(business):
    return UserFactory(business=business, role=Role.MANAGER)


@pytest.fixture
def crew(business):
    return UserFactory(business=business, role=Role.CREW)


@pytest.fixture
def booker(business):
    return UserFactory(business=business, role=Role.BOOKER)


@pytest.fixture
def event(business):
    return EventFactory(business=business)


@pytest.fixture
def owner_api(owner):
    return create_api_client(owner)


@pytest.fixture
def manager_api(manager):
    return create_api_client(manager)


@pytest.fixture
def crew_api(crew):
    return create_api_client(crew)


@pytest.fixture
def booker_api(booker):
    return create_api_client(booker)


@pytest.fixture
def anonymous_api(db):
    return create_api_client(None)
