"""Dietary notes as PDFs print them: grouped by allergens, so that the dishes to avoid are listed once."""

from collections.abc import Iterable
from dataclasses import dataclass

from tureen.guests.alerts import DietaryAlert, Severity


@dataclass(frozen=True)
class PrintedNote:
    guest_name: str | None  # None for the client's note.
    text: str
    meal_name: str
    is_in_own_meal: bool


@dataclass(frozen=True)
class NoteGroup:
    allergens: list[str]  # Empty for the notes that match no dish.
    dish_names: list[str]
    notes: list[PrintedNote]


def group_alerts(alerts: Iterable[DietaryAlert]) -> list[NoteGroup]:
    """Return the groups in the order of their first alerts."""
    groups: dict[tuple[str, ...], NoteGroup] = {}
    for alert in alerts:
        group = groups.setdefault(tuple(alert.allergens), NoteGroup(alert.allergens, alert.dish_names, []))
        guest_name = alert.guest_name if alert.guest_id else None
        group.notes.append(PrintedNote(guest_name, alert.note, alert.meal_name, alert.severity == Severity.OWN_MEAL))
    return list(groups.values())
