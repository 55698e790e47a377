"""The event detail, gathered from the apps that are built on an event."""

from functools import cached_property

from tureen.billing.selectors import BillingSummary, get_billing_summary
from tureen.documents.models import Document
from tureen.events.models import Event
from tureen.guests.alerts import load_dish_allergens, load_guest_notes, match_note
from tureen.guests.menus import ServedDish, get_served_dishes
from tureen.profit.calculation import ProfitAndLoss
from tureen.profit.selectors import get_event_profit
from tureen.workflows.events.next_step import NextStep, select_next_step


class EventDetails:
    """Loads each part on first use, so that a crew response never reads money."""

    def __init__(self, event: Event) -> None:
        self.event = event

    @cached_property
    def dishes(self) -> list[ServedDish]:
        return get_served_dishes(self.event)

    @cached_property
    def profit(self) -> ProfitAndLoss:
        return get_event_profit(self.event, self.dishes).projected

    @cached_property
    def billing(self) -> BillingSummary:
        return get_billing_summary(self.event)

    @property
    def has_allergy_alert(self) -> bool:
        guest_notes = load_guest_notes([self.event])[self.event.id]
        notes = {self.event.dietary_notes, *(guest.dietary for guest in guest_notes)} - {""}
        dishes = load_dish_allergens(dish.recipe for dish in self.dishes) if notes else []
        return any(match_note(note, dishes).is_match for note in notes)

    @property
    def next_step(self) -> NextStep | None:
        sent_contracts = self.event.documents.filter(kind=Document.Kind.CONTRACT).exclude(status=Document.Status.DRAFT)
        is_contract_sent = self.event.status == Event.Status.QUOTED and sent_contracts.exists()
        return select_next_step(status=self.event.status, billing=self.billing, is_contract_sent=is_contract_sent)
