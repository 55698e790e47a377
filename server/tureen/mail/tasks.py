from uuid import UUID

from procrastinate import RetryStrategy
from procrastinate.contrib.django import app

from tureen.mail.delivery import deliver_email


@app.task(name="send_email", retry=RetryStrategy(max_attempts=10, exponential_wait=3))
def send_email(email_id: str) -> None:
    deliver_email(email_id=UUID(email_id))
