"""The password check and the emailed one-time code."""

from datetime import timedelta
from uuid import UUID

from django.contrib.auth import authenticate
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import get_random_string
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.hashing import hash_secret
from tureen.accounts.models import LoginChallenge, User
from tureen.core.errors import DomainError
from tureen.core.rate_limits import RateLimit, enforce_rate_limit
from tureen.mail.content import EmailContent
from tureen.mail.services import PRIORITY_URGENT, enqueue_email

CODE_LIFETIME = timedelta(minutes=10)
RESEND_PERIOD = timedelta(hours=1)
MAX_CODE_ATTEMPTS = 5
PASSWORD_LIMIT = RateLimit("password_per_account", max_count=20, window=timedelta(minutes=15))
CODE_EMAIL_LIMIT = RateLimit("code_email_per_account", max_count=20, window=timedelta(minutes=15))


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    status_code = 400
    user_message = gettext_lazy("That email and password don’t match an account. New to Tureen? Sign up on the web.")


class IncorrectCodeError(DomainError):
    code = "incorrect_code"
    status_code = 400
    user_message = gettext_lazy("That code isn’t right. Check the newest email and try again.")


class ChallengeExpiredError(DomainError):
    code = "challenge_expired"
    status_code = 400
    user_message = gettext_lazy("That code is no longer valid. Ask for a new one.")


def start_sign_in(*, email: str, password: str) -> LoginChallenge:
    enforce_rate_limit(PASSWORD_LIMIT, email.lower())
    user = authenticate(email=email.lower(), password=password)
    if user is None:
        raise InvalidCredentialsError("email and password match no active user")
    return send_code(LoginChallenge(user=user))


def resend_code(*, challenge_id: UUID) -> LoginChallenge:
    challenges = LoginChallenge.objects.filter(id=challenge_id, created_at__gt=timezone.now() - RESEND_PERIOD)
    challenge = challenges.select_related("user").first()
    if challenge is None:
        raise ChallengeExpiredError(f"challenge_id={challenge_id} is unknown", user_message=_("Please sign in again."))
    return send_code(challenge)


def send_code(challenge: LoginChallenge) -> LoginChallenge:
    """Replace the code of `challenge` and email the new one."""
    enforce_rate_limit(CODE_EMAIL_LIMIT, challenge.user.email)
    code = get_random_string(6, "0123456789")
    challenge.code_hash = hash_secret(f"{challenge.id}:{code}")
    challenge.attempt_count = 0
    challenge.expires_at = timezone.now() + CODE_LIFETIME
    content = EmailContent(
        subject=_("Your Tureen sign-in code"),
        heading=_("Your Tureen sign-in code"),
        paragraphs=[_("Enter this code in the app. It works once and expires in 10 minutes.")],
        code=code,
        footnote=_("If you didn’t try to sign in, reset your password."),
    )
    with transaction.atomic():
        challenge.save()
        enqueue_email(recipients=[challenge.user.email], content=content, priority=PRIORITY_URGENT)
    return challenge


def verify_code(*, challenge_id: UUID, code: str) -> User:
    """Consume the challenge and return its user. The attempt is counted before the comparison, atomically."""
    challenges = LoginChallenge.objects.filter(id=challenge_id, expires_at__gt=timezone.now(), user__is_active=True)
    challenge = challenges.select_related("user__business").first()
    is_counted = LoginChallenge.objects.filter(id=challenge_id, attempt_count__lt=MAX_CODE_ATTEMPTS).update(
        attempt_count=F("attempt_count") + 1
    )
    if challenge is None or not is_counted:
        raise ChallengeExpiredError(f"challenge_id={challenge_id} is unknown, expired or out of attempts")
    matching_challenges = LoginChallenge.objects.filter(
        id=challenge_id, code_hash=hash_secret(f"{challenge_id}:{code}")
    )
    if matching_challenges.delete()[0] == 0:
        raise IncorrectCodeError(f"code does not match challenge_id={challenge_id}")
    return challenge.user
