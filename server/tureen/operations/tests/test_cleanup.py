from datetime import timedelta

import pytest
from django.utils import timezone

from tureen.accounts.models import AccountLink, DeviceSession, LoginChallenge
from tureen.core.models import IdempotencyRecord, RateLimitCounter
from tureen.documents.tests.factories import DocumentFactory
from tureen.inventory.tests.factories import create_purchase_order
from tureen.library.tests.factories import IngredientFactory
from tureen.mail.models import OutgoingEmail
from tureen.operations.cleanup import delete_expired_rows

EXPIRING_MODELS = [AccountLink, LoginChallenge, DeviceSession, IdempotencyRecord, RateLimitCounter]


@pytest.fixture(autouse=True)
def create_rows(owner, owner_api):
    expires_at = timezone.now() + timedelta(minutes=10)
    AccountLink.objects.create(email=owner.email, expires_at=expires_at)
    LoginChallenge.objects.create(user=owner, expires_at=expires_at)
    IdempotencyRecord.objects.create(user_id=owner.id, key="key")
    RateLimitCounter.objects.create(key="key", expires_at=expires_at)


def test_current_rows_are_kept():
    delete_expired_rows()
    assert [model.objects.count() for model in EXPIRING_MODELS] == [1, 1, 1, 1, 1]


def test_expired_rows_are_deleted(clock):
    clock.shift(timedelta(days=91))
    delete_expired_rows()
    assert [model.objects.count() for model in EXPIRING_MODELS] == [0, 0, 0, 0, 0]


def test_old_email_is_kept_only_for_a_document_or_purchase_order(business):
    finished_at = timezone.now() - timedelta(days=31)
    emails = [
        OutgoingEmail.objects.create(recipients=[], remaining_attempts=0, finished_at=finished_at) for _ in range(3)
    ]
    DocumentFactory(business=business, email=emails[0])
    order = create_purchase_order(IngredientFactory(business=business), 1)
    order.email = emails[1]
    order.save()
    delete_expired_rows()
    assert set(OutgoingEmail.objects.all()) == set(emails[:2])
