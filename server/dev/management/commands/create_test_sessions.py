import uuid
from argparse import ArgumentParser
from datetime import timedelta
from decimal import Decimal
from typing import Any

from django.core.management import BaseCommand
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from dev.demo.business import DEMO_ORDER_SLUG
from tureen.accounts.models import Business, DeviceSession, Location, Role, User
from tureen.accounts.sign_in.serializers import SignInResultSerializer
from tureen.accounts.sign_in.tokens import issue_tokens
from tureen.core.api.renderers import CamelCaseJSONRenderer

USER_NAMES = {Role.OWNER: "Robin Hale", Role.MANAGER: "Ines Duarte", Role.CREW: "Kit Moran", Role.BOOKER: "Jo Tierney"}


class Command(BaseCommand):
    help = "Print the sign-in result of one user per role as JSON, for the end-to-end tests."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--demo", action="store_true", help="Use the demo business instead of a new one.")

    def handle(self, *args: Any, demo: bool, **options: Any) -> None:
        business = Business.objects.get(order_slug=DEMO_ORDER_SLUG) if demo else create_empty_business()
        sessions = [
            create_session(User.objects.filter(business=business, role=role).earliest("created_at")) for role in Role
        ]
        self.stdout.write(CamelCaseJSONRenderer().render(SignInResultSerializer(sessions, many=True).data).decode())


def create_session(user: User) -> dict[str, Any]:
    tokens = issue_tokens(
        DeviceSession(user=user, device_name="iPhone 17", operating_system="iOS 26", app_version="1.0.0")
    )
    access_token = AccessToken(tokens.access_token)  # type: ignore[arg-type]
    access_token.set_exp(lifetime=timedelta(hours=2))  # Longer than a complete screenshot run.
    return {"account": user, "access_token": str(access_token), "refresh_token": tokens.refresh_token}


def create_empty_business() -> Business:
    order_slug = f"harbour-{uuid.uuid4().hex[:8]}"
    business = Business.objects.create(
        name="Harbour Kitchen",
        order_slug=order_slug,
        address_line1="1 Harbour Road",
        city="Dublin",
        country="IE",
        currency="EUR",
        time_zone="Europe/Dublin",
        contact_email=f"hello@{order_slug}.example",
        tax_label="VAT",
        registration_label="VAT No.",
        tax_reg_no="IE6388047V",
        reduced_tax_rate=Decimal(9),
        standard_tax_rate=Decimal(23),
    )
    Location.objects.create(business=business, name="Main kitchen", is_default=True)
    for role, name in USER_NAMES.items():
        email = f"{role}@{order_slug}.example"
        User.objects.create(business=business, role=role, name=name, email=email, email_verified_at=timezone.now())
    return business
