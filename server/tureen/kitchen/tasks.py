from procrastinate import RetryStrategy
from procrastinate.contrib.django import app

from tureen.accounts.models import Business, User
from tureen.core.jobs import run_once
from tureen.kitchen.prep_sheets.emails import email_prep_sheet


@app.task(name="send_prep_sheet", retry=RetryStrategy(max_attempts=3, exponential_wait=3))
@run_once
def send_prep_sheet(business_id: str, user_ids: list[str]) -> None:
    business = Business.objects.get(id=business_id)
    email_prep_sheet(business=business, users=User.objects.filter(business=business, id__in=user_ids, is_active=True))
