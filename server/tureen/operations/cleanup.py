from datetime import timedelta

from django.utils import timezone

from tureen.accounts.models import AccountLink, DeviceSession, LoginChallenge
from tureen.accounts.sign_in.services import REFRESH_TOKEN_LIFETIME
from tureen.core.models import IdempotencyRecord, RateLimitCounter

# An expired challenge can still ask for a new code during its first hour.
CHALLENGE_RETENTION = timedelta(days=1)


def delete_expired_rows() -> None:
    now = timezone.now()
    LoginChallenge.objects.filter(expires_at__lt=now - CHALLENGE_RETENTION).delete()
    AccountLink.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(refreshed_at__lt=now - REFRESH_TOKEN_LIFETIME).delete()
    # A phone can replay a queued action for as long as its session lasts.
    IdempotencyRecord.objects.filter(created_at__lt=now - REFRESH_TOKEN_LIFETIME).delete()
    RateLimitCounter.objects.filter(expires_at__lt=now).delete()
