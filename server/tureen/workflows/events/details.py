"""The event detail, gathered from the apps that are built on an event."""

from functools import cached_property

from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.revenue import get_credited_net
from tureen.billing.selectors import BillingSummary, summarize_ledger
from tureen.core.formats import get_local_date
from tureen.core.local_time import get_local_today
from tureen.documents.models import Document
from tureen.events.models import Event
from tureen.guests.alerts import build_dish_allergens, load_guest_notes, match_menu
from tureen.guests.allergens import detect_allergens
from tureen.guests.menus import ServedDish, get_served_dishes
from tureen.profit.calculation import ProfitAndLoss
from tureen.profit.selectors import MenuCosts, load_event_profit
from tureen.workflows.events.next_step import NextStep, select_next_step


class EventDetails:
    """Loads each part on first use, so that a crew response reads no invoice, payment or shift."""

    def __init__(self, event: Event) -> None:
        self.event = event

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
        return load_event_profit(self.menu_costs, credited_net=get_credited_net(self.ledger)).projected

    @cached_property
    def billing(self) -> BillingSummary:
        return summarize_ledger(self.ledger)

    @property
    def has_allergy_alert(self) -> bool:
        guest_notes = load_guest_notes([self.event])[self.event.id]
        notes = {self.event.dietary_notes, *(guest.dietary for guest in guest_notes)}
        mentioned_codes = frozenset(code for note in notes for code in detect_allergens(note))
        if not mentioned_codes:
            return False
        dishes = [build_dish_allergens(dish.recipe, self.menu_costs.costings[dish.recipe.id]) for dish in self.dishes]
        return bool(match_menu(mentioned_codes, dishes).dishes)

    @property
    def next_step(self) -> NextStep | None:
        sent_contracts = self.event.documents.filter(kind=Document.Kind.CONTRACT).exclude(status=Document.Status.DRAFT)
        is_contract_sent = self.event.status == Event.Status.QUOTED and sent_contracts.exists()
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
