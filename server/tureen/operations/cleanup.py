from datetime import timedelta

from django.db.models import Exists, OuterRef
from django.utils import timezone

from tureen.accounts.models import AccountLink, DeviceSession, LoginChallenge
from tureen.accounts.sign_in.tokens import REFRESH_TOKEN_LIFETIME
from tureen.core.models import CompletedJob, IdempotencyRecord, RateLimitCounter
from tureen.inventory.models import PurchaseOrder
from tureen.mail.models import OutgoingEmail

# An expired challenge can still ask for a new code during its first hour.
CHALLENGE_RETENTION = timedelta(days=1)
EMAIL_RETENTION = timedelta(days=30)
COMPLETED_JOB_RETENTION = timedelta(days=30)


def delete_expired_rows() -> None:
    now = timezone.now()
    LoginChallenge.objects.filter(expires_at__lt=now - CHALLENGE_RETENTION).delete()
    AccountLink.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(refreshed_at__lt=now - REFRESH_TOKEN_LIFETIME).delete()
    # A phone can replay a queued action for as long as its session lasts.
    IdempotencyRecord.objects.filter(created_at__lt=now - REFRESH_TOKEN_LIFETIME).delete()
    CompletedJob.objects.filter(created_at__lt=now - COMPLETED_JOB_RETENTION).delete()
    RateLimitCounter.objects.filter(expires_at__lt=now).delete()
    # The latest email of a document or purchase order holds its delivery state.
    OutgoingEmail.objects.filter(
        ~Exists(PurchaseOrder.objects.filter(email=OuterRef("id"))),
        document=None,
        finished_at__lt=now - EMAIL_RETENTION,
    ).delete()
