"""The event detail, gathered from the apps that are built on an event."""

from functools import cache, cached_property
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet

from tureen.accounts.models import Business
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.revenue import get_credited_net
from tureen.billing.selectors import BillingSummary, summarize_ledger
from tureen.core.formats import get_local_date
from tureen.core.local_time import get_local_today
from tureen.documents.models import Document
from tureen.events.models import Event
from tureen.guests.alerts import build_dish_allergens, match_menu, select_guests_with_notes
from tureen.guests.allergens import detect_allergens
from tureen.guests.menus import ServedDish, get_served_dishes
from tureen.profit.calculation import ProfitAndLoss, calculate_profit
from tureen.profit.expressions import build_labour_total, build_supplies_total
from tureen.profit.selectors import MenuCosts, calculate_revenue
from tureen.workflows.events.next_step import NextStep, select_next_step


@cache
def select_annotated_events(currency: str) -> QuerySet[Any]:
    guest_notes = select_guests_with_notes().filter(event=OuterRef("id")).values("dietary").distinct()
    return Event.objects.prefetch_related("charges").annotate(
        client_name=F("client__name"),
        location_name=F("location__name"),
        guest_notes=ArraySubquery(guest_notes),
        labour=build_labour_total(currency),
        supplies=build_supplies_total(),
    )


def has_sent_contract(event: Event) -> bool:
    return event.documents.filter(kind=Document.Kind.CONTRACT).exclude(status=Document.Status.DRAFT).exists()


class EventDetails:
    """Loads each part on first use, so that a crew response reads no invoice or payment."""

    def __init__(self, *, business: Business, event_id: UUID) -> None:
        self.event = select_annotated_events(business.currency).get(business=business, id=event_id)
        self.event.business = business

    @cached_property
    def dishes(self) -> list[ServedDish]:
        return get_served_dishes(self.event)

    @cached_property
    def menu_costs(self) -> MenuCosts:
        return MenuCosts(self.event, self.dishes)

    @cached_property
    def ledger(self) -> Ledger:
        return load_ledger(self.event)

    @cached_property
    def profit(self) -> ProfitAndLoss:
        return calculate_profit(
            revenue=calculate_revenue(self.event, get_credited_net(self.ledger)),
            dishes=self.menu_costs.projected,
            labour=self.event.labour,
            supplies=self.event.supplies,
        )

    @cached_property
    def billing(self) -> BillingSummary:
        return summarize_ledger(self.ledger)

    @property
    def has_allergy_alert(self) -> bool:
        notes = [self.event.dietary_notes, *self.event.guest_notes]
        mentioned_codes = frozenset(code for note in notes for code in detect_allergens(note))
        if not mentioned_codes:
            return False
        dishes = [build_dish_allergens(dish.recipe, self.menu_costs.costings[dish.recipe.id]) for dish in self.dishes]
        return bool(match_menu(mentioned_codes, dishes).dishes)

    @property
    def next_step(self) -> NextStep | None:
        is_contract_sent = self.event.status == Event.Status.QUOTED and has_sent_contract(self.event)
        business = self.event.business
        days_until_service = (
            get_local_date(self.event.service_at, business) - get_local_today(business.time_zone)
        ).days
        return select_next_step(
            status=self.event.status,
            billing=self.billing,
            is_contract_sent=is_contract_sent,
            is_service_near=days_until_service <= business.payment_term_days,
        )
