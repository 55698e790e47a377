"""Dietary notes as PDFs print them: grouped by allergens, so that the dishes to avoid are listed once."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from tureen.guests.alerts import DietaryAlert, Severity


@dataclass(frozen=True)
class PrintedNote:
    guest_names: list[str]  # Empty for the client's note.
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
    alerts_by_allergens = defaultdict(list)
    for alert in alerts:
        alerts_by_allergens[tuple(alert.allergens)].append(alert)
    return [
        NoteGroup(group[0].allergens, group[0].dish_names, merge_equal_notes(group))
        for group in alerts_by_allergens.values()
    ]


def merge_equal_notes(alerts: list[DietaryAlert]) -> list[PrintedNote]:
    """Guests with the same note and the same meal share one entry."""
    notes: dict[tuple[bool, str, str, Severity], PrintedNote] = {}
    for alert in alerts:
        key = (alert.guest_id is None, alert.note, alert.meal_name, alert.severity)
        note = notes.setdefault(key, PrintedNote([], alert.note, alert.meal_name, alert.severity == Severity.OWN_MEAL))
        if alert.guest_id:
            note.guest_names.append(alert.guest_name)
    return list(notes.values())
