from decimal import Decimal

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.core.serializers.json import DjangoJSONEncoder
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from tureen.core.change_triggers import build_business_trigger
from tureen.core.languages import LANGUAGE_CHOICES
from tureen.core.links import build_public_url
from tureen.core.models import AddressModel, MoneyField, UuidModel
from tureen.mail.content import EmailSender

PERCENT_VALIDATORS = [MinValueValidator(Decimal(0)), MaxValueValidator(Decimal(100))]


class Business(UuidModel, AddressModel):
    name = models.CharField(max_length=200)
    logo = models.ForeignKey(
        "media.MediaFile",
        null=True,
        blank=True,
        on_delete=models.SET_NULL,
        related_name="+",
        limit_choices_to={"purpose": "logo"},
    )
    currency = models.CharField(max_length=3)
    is_currency_locked = models.BooleanField(default=False)
    tax_label = models.CharField(max_length=40)
    registration_label = models.CharField(max_length=60)
    tax_reg_no = models.CharField(max_length=40, blank=True)
    reduced_tax_rate = models.DecimalField(max_digits=6, decimal_places=3, validators=PERCENT_VALIDATORS)
    standard_tax_rate = models.DecimalField(max_digits=6, decimal_places=3, validators=PERCENT_VALIDATORS)
    locale = models.CharField(max_length=10, choices=LANGUAGE_CHOICES, default="en")
    time_zone = models.CharField(max_length=64)
    order_slug = models.SlugField(max_length=60, unique=True)
    contact_email = models.EmailField(blank=True)
    contact_phone = models.CharField(max_length=40, blank=True)
    bank_account_name = models.CharField(max_length=70, blank=True)
    bank_account_number = models.CharField(max_length=50, blank=True, help_text="An IBAN or a domestic number.")
    bank_code = models.CharField(max_length=30, blank=True, help_text="A BIC or a domestic routing code.")
    payment_link_url = models.URLField(max_length=500, blank=True)
    deposit_percent = models.DecimalField(
        max_digits=6, decimal_places=3, default=Decimal(30), validators=PERCENT_VALIDATORS
    )
    payment_term_days = models.PositiveSmallIntegerField(default=14, validators=[MaxValueValidator(365)])
    contract_terms = models.TextField(max_length=20_000, blank=True, help_text="Empty selects the default terms.")

    class Meta:
        triggers = [build_business_trigger("currency", "time_zone")]

    @property
    def has_reduced_rate(self) -> bool:
        """False where catering is taxed at the standard rate, so that no text calls the rate reduced."""
        return self.reduced_tax_rate < self.standard_tax_rate

    @property
    def has_payment_method(self) -> bool:
        return bool(self.bank_account_number or self.payment_link_url)

    @property
    def email_sender(self) -> EmailSender:
        logo_url = build_public_url("public_media", self.logo_id) if self.logo_id else ""
        return EmailSender(name=self.name, reply_to=self.contact_email, phone=self.contact_phone, logo_url=logo_url)


class BusinessOwnedModel(UuidModel):
    business = models.ForeignKey(Business, on_delete=models.CASCADE, related_name="+")

    class Meta:
        abstract = True


class Location(BusinessOwnedModel):
    name = models.CharField(max_length=100)
    address = models.TextField(
        max_length=300, blank=True, db_default="", default="", help_text="Where suppliers deliver."
    )
    is_default = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["business"], condition=Q(is_default=True), name="one_default_location")
        ]


class NumberSequence(BusinessOwnedModel):
    series = models.CharField(max_length=20)
    last_value = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["business", "series"], name="one_sequence_per_series")]


class Role(models.TextChoices):
    OWNER = "owner"
    MANAGER = "manager"
    CREW = "crew"
    BOOKER = "booker"


OWNER_ROLES = frozenset({Role.OWNER})
MANAGEMENT_ROLES = OWNER_ROLES | {Role.MANAGER}
STAFF_ROLES = MANAGEMENT_ROLES | {Role.CREW}
ALL_ROLES = frozenset(Role)


class User(BusinessOwnedModel, AbstractBaseUser):
    class Status(models.TextChoices):
        ACTIVE = "active"
        INVITED = "invited"
        DEACTIVATED = "deactivated"

    role = models.CharField(max_length=10, choices=Role)
    name = models.CharField(max_length=200)
    email = models.EmailField(unique=True)
    phone = models.CharField(max_length=40, blank=True)
    company = models.CharField(max_length=200, blank=True, help_text="A booker's agency, employer or venue.")
    locale = models.CharField(max_length=10, choices=LANGUAGE_CHOICES, default="en")
    hourly_rate = MoneyField(null=True, blank=True, validators=[MinValueValidator(Decimal(0))])
    is_active = models.BooleanField(default=True)
    email_verified_at = models.DateTimeField(null=True, help_text="Null until the invitation is accepted.")

    USERNAME_FIELD = "email"
    objects = BaseUserManager()

    class Meta:
        constraints = [models.CheckConstraint(condition=Q(email=Lower("email")), name="user_email_is_lower_case")]

    @property
    def status(self) -> Status:
        if not self.is_active:
            return self.Status.DEACTIVATED
        return self.Status.ACTIVE if self.email_verified_at else self.Status.INVITED


class AccountLink(UuidModel):
    """A single-use link, emailed to `email`, whose page sets a password."""

    class Purpose(models.TextChoices):
        SIGN_UP = "sign_up"
        PASSWORD_RESET = "password_reset"
        INVITATION = "invitation"

    purpose = models.CharField(max_length=20, choices=Purpose)
    token_hash = models.CharField(max_length=64, unique=True)
    email = models.EmailField(db_index=True)
    sign_up_details = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    expires_at = models.DateTimeField()


class LoginChallenge(UuidModel):
    """The second step of one sign-in: a one-time code that was emailed to `user`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="login_challenges")
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class DeviceSession(UuidModel):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    device_name = models.CharField(max_length=200)
    operating_system = models.CharField(max_length=100)
    app_version = models.CharField(max_length=50)
    refresh_token_hash = models.CharField(max_length=64, unique=True)
    previous_refresh_token_hash = models.CharField(max_length=64, db_index=True, blank=True)
    refreshed_at = models.DateTimeField()
