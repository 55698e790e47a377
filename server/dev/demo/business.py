import json
from dataclasses import dataclass, field
from decimal import Decimal

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.utils import timezone

from dev.demo.logo import draw_logo
from tureen.accounts.models import Business, Location, Role, User
from tureen.accounts.team.services import invite_member
from tureen.events.models import Event
from tureen.library.models import Ingredient, Package, Recipe
from tureen.media.models import MediaFile
from tureen.media.services import create_media_file

DEMO_ORDER_SLUG = "juniper-rye"
ACCOUNTS_PATH = settings.BASE_DIR.parent / "dev" / "accounts.json"


@dataclass
class Demo:
    """The rows that earlier seed steps created. The dictionaries are keyed by name or title."""

    business: Business
    users: list[User]
    ingredients: dict[str, Ingredient] = field(default_factory=dict)
    recipes: dict[str, Recipe] = field(default_factory=dict)
    packages: dict[str, Package] = field(default_factory=dict)
    events: dict[str, Event] = field(default_factory=dict)
    final_statuses: dict[str, Event.Status] = field(default_factory=dict)

    def get_user(self, role: Role) -> User:
        return next(user for user in self.users if user.role == role)


def seed_business() -> Demo:
    business = Business.objects.create(
        name="Juniper & Rye Catering",
        order_slug=DEMO_ORDER_SLUG,
        address_line1="Unit 4, Tanner’s Yard",
        city="Dublin",
        postal_code="D08 X2P7",
        country="IE",
        time_zone="Europe/Dublin",
        currency="EUR",
        tax_label="VAT",
        registration_label="VAT No.",
        tax_reg_no="IE1234567T",
        reduced_tax_rate=Decimal(9),
        standard_tax_rate=Decimal(23),
        contact_email="accounts@juniperandrye.example",
        contact_phone="+353 20 912 0142",
        bank_account_name="Juniper & Rye Catering",
        bank_account_number="IE29AIBK93115212345678",
        bank_code="AIBKIE2D",
    )
    business.logo = create_media_file(business=business, purpose=MediaFile.Purpose.LOGO, content=draw_logo())
    business.save(update_fields=["logo"])
    Location.objects.create(
        business=business, name="Main kitchen", address="Unit 4, Tanner’s Yard\nDublin 8", is_default=True
    )
    accounts = json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))
    password_hash = make_password(accounts["password"])
    users = User.objects.bulk_create(
        User(
            business=business,
            role=account["role"],
            name=account["name"],
            email=account["email"],
            company=account.get("company", ""),
            hourly_rate=Decimal(account["hourlyRate"]) if "hourlyRate" in account else None,
            password=password_hash,
            email_verified_at=timezone.now(),
        )
        for account in accounts["users"]
    )
    return Demo(business=business, users=users)


def seed_invitation(demo: Demo) -> None:
    invite_member(
        actor=demo.get_user(Role.OWNER),
        role=Role.CREW,
        name="Sana Iqbal",
        email="sana@juniperandrye.example",
        hourly_rate=Decimal(17),
    )
