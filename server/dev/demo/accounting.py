from datetime import timedelta

from dev.demo.business import Demo
from dev.mock_accounting.onboarding import connect_mock_provider, save_suggested_mapping
from dev.mock_accounting.transport import route_in_process
from tureen.accounting.errors import ProviderUnavailableError
from tureen.accounting.models import AccountingSync
from tureen.accounting.sync.worker import sync_next_record
from tureen.accounts.models import Role
from tureen.core.local_time import get_local_today


@route_in_process()
def seed_accounting(demo: Demo) -> None:
    """Sync everything to the mock Xero, except one invoice that is left failed so that Retry can be tried."""
    business = demo.business
    connect_mock_provider(demo.get_user(Role.OWNER), "xero", business.name)
    save_suggested_mapping(business, get_local_today(business.time_zone) - timedelta(days=365))
    AccountingSync.objects.filter(invoice__event=demo.events["Ashgrove Rowing Club supper"]).update(
        status=AccountingSync.Status.FAILED, error_code=ProviderUnavailableError.code
    )
    while sync_next_record(business_id=business.id):
        pass
