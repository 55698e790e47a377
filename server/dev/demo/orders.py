from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.demo.bookings import create_demo_request
from dev.demo.business import Demo
from tureen.notifications.models import Notification
from tureen.orders.approval import decline_request
from tureen.orders.models import QuoteRequest


def seed_requests(demo: Demo) -> None:
    seed_request(
        demo,
        age=timedelta(days=9),
        end_client="Glenmore Tennis Club",
        contact_name="Hugh Tierney",
        package_name="Winter Table",
        headcount=60,
        day_offset=2,
        venue="The Pavilion, Glenmore",
        decline_reason="We’re fully booked that evening. We’d be glad to help on any day of the following week.",
    )
    seed_request(
        demo,
        age=timedelta(days=4),
        end_client="Skellig Marine",
        has_booker=True,
        package_name="Canapé Hour",
        headcount=45,
        day_offset=19,
        venue="Dingle Harbour",
        decline_reason="Dingle is outside the area that we deliver to.",
    )
    seed_request(
        demo,
        age=timedelta(days=1),
        end_client="Northquay Legal",
        has_booker=True,
        source_event=demo.events["Northquay Legal team lunch"],
        package_name="Working Lunch",
        headcount=24,
        day_offset=8,
        venue="Northquay House",
    )
    seed_request(
        demo,
        age=timedelta(hours=2),
        end_client="Fernhill Book Festival",
        contact_name="Tomás Greene",
        package_name="Canapé Hour",
        headcount=150,
        day_offset=11,
        venue="Fernhill Library",
    )
    seed_request(
        demo,
        age=timedelta(minutes=12),
        end_client="Corrib & Vale Architects",
        has_booker=True,
        package_name="Winter Table",
        headcount=80,
        day_offset=27,
        venue="The Print Loft",
        dietary="Two guests have a tree nut allergy. One no dairy.",
    )


def seed_request(demo: Demo, *, age: timedelta, decline_reason: str = "", **answers: Any) -> None:
    quote_request = create_demo_request(demo, **answers)
    if decline_reason:
        decline_request(business=demo.business, request_id=quote_request.id, reason=decline_reason)
    created_at = timezone.now() - age
    QuoteRequest.objects.filter(id=quote_request.id).update(created_at=created_at)
    Notification.objects.filter(target_id=quote_request.id).update(created_at=created_at)
