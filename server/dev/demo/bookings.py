"""Approved requests. Later seed steps take each event to its `final_status`."""

from dataclasses import dataclass
from datetime import time, timedelta

import time_machine
from django.utils.text import slugify

from dev.demo.business import Demo
from tureen.accounts.models import Role
from tureen.core.local_time import convert_to_utc, get_local_today
from tureen.events.models import Event
from tureen.orders.approval import approve_request
from tureen.orders.models import QuoteRequest
from tureen.orders.offers import build_package_offer
from tureen.orders.questionnaire import Answers, build_default_courses
from tureen.orders.submission import submit_request

Status = Event.Status
NOTICE_DAYS = 40
REQUEST_TIME = time(10)
SERVICE_TIMES = {"Winter Table": time(19), "Canapé Hour": time(18), "Working Lunch": time(12, 30)}


@dataclass(frozen=True)
class Booking:
    end_client: str
    occasion: str
    contact_name: str
    package_name: str
    headcount: int
    day_offset: int
    venue: str
    final_status: Event.Status
    dietary: str = ""
    has_booker: bool = False


# fmt: off
BOOKINGS = [
    Booking("Brightwell Capital", "partners’ dinner", "Sam Adeyemi", "Winter Table", 90, -75, "Cooper’s Hall",
            Status.COMPLETED),
    Booking("Larkfield Choir", "reception", "Ruth Kavanagh", "Canapé Hour", 110, -44, "St Anne’s Rooms",
            Status.COMPLETED),
    Booking("Northquay Legal", "team lunch", "", "Working Lunch", 28, -24, "Northquay House",
            Status.COMPLETED, has_booker=True),
    Booking("Ashgrove Rowing Club", "supper", "Conor Walsh", "Winter Table", 70, -5, "The Boathouse", Status.COMPLETED),
    Booking("Tolka Studios", "board lunch", "Eva Lindqvist", "Working Lunch", 30, 0, "Tolka Studios, Dublin 3",
            Status.CONFIRMED, dietary="One guest has an egg allergy."),
    Booking("Halden Labs", "awards dinner", "Maeve Doran", "Winter Table", 120, 2, "Cooper’s Hall, Dublin 8",
            Status.CONFIRMED),
    Booking("Marlowe Gallery", "opening", "", "Canapé Hour", 90, 4, "Marlowe Gallery, Dublin 2",
            Status.CONTRACTED, has_booker=True),
    Booking("Okafor–Byrne", "wedding", "Amara Okafor", "Winter Table", 140, 11, "Kilbride House", Status.CONFIRMED),
    Booking("Saltmarsh Press", "book launch", "Iris Moloney", "Canapé Hour", 60, 16, "The Print Loft", Status.QUOTED),
    Booking("Pembrook Dental", "training day", "Lena Fischer", "Working Lunch", 40, 24, "Pembrook Road", Status.DRAFT),
]
# fmt: on


def create_demo_request(
    demo: Demo,
    *,
    package_name: str,
    day_offset: int,
    end_client: str,
    headcount: int,
    venue: str,
    contact_name: str = "",
    dietary: str = "",
    has_booker: bool = False,
    source_event: Event | None = None,
) -> QuoteRequest:
    """Submit a request with the first dishes of each course."""
    package = demo.packages[package_name]
    answers = Answers(
        package=package,
        price_per_head=package.price_per_head,
        courses=build_default_courses(build_package_offer(package)),
        date=get_local_today(demo.business.time_zone) + timedelta(days=day_offset),
        service_time=SERVICE_TIMES[package_name],
        headcount=headcount,
        dietary=dietary,
        end_client=end_client,
        venue=venue,
    )
    if not has_booker:
        email = f"{slugify(contact_name.split()[0])}@{slugify(end_client).replace('-', '')}.example"
        answers |= {"contact_name": contact_name, "contact_email": email, "contact_phone": "+353 20 912 0177"}
    author = demo.get_user(Role.BOOKER) if has_booker else None
    return submit_request(business=demo.business, answers=answers, author=author, source_event=source_event)


def seed_bookings(demo: Demo) -> None:
    time_zone = demo.business.time_zone
    today = get_local_today(time_zone)
    for booking in BOOKINGS:
        title = f"{booking.end_client} {booking.occasion}"
        request_date = today + timedelta(days=booking.day_offset - NOTICE_DAYS)
        with time_machine.travel(convert_to_utc(request_date, REQUEST_TIME, time_zone)):
            quote_request = create_demo_request(
                demo,
                package_name=booking.package_name,
                day_offset=NOTICE_DAYS,
                has_booker=booking.has_booker,
                end_client=booking.end_client,
                contact_name=booking.contact_name,
                headcount=booking.headcount,
                venue=booking.venue,
                dietary=booking.dietary,
            )
            demo.events[title] = approve_request(
                user=demo.get_user(Role.OWNER), request_id=quote_request.id, title=title
            )
        demo.final_statuses[title] = booking.final_status
