"""Dietary notes as PDFs print them: grouped by allergens, so that the dishes to avoid are listed once.

The content version of a BEO or run sheet hashes these classes, so a change of their fields needs a migration.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from tureen.guests.alerts import DietaryAlert, Severity
from tureen.pdf.parts import split_into_batches

MAX_ALERTS_PER_GROUP = 200  # A long PDF can be split only between groups.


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
        NoteGroup(batch[0].allergens, batch[0].dish_names, merge_equal_notes(batch))
        for group in alerts_by_allergens.values()
        for batch in split_into_batches(group, MAX_ALERTS_PER_GROUP)
    ]


def merge_equal_notes(alerts: Sequence[DietaryAlert]) -> list[PrintedNote]:
    """Guests with the same note and the same meal share one entry."""
    notes: dict[tuple[bool, str, str, Severity], PrintedNote] = {}
    for alert in alerts:
        key = (alert.guest_id is None, alert.note, alert.meal_name, alert.severity)
        note = notes.setdefault(key, PrintedNote([], alert.note, alert.meal_name, alert.severity == Severity.OWN_MEAL))
        if alert.guest_id:
            note.guest_names.append(alert.guest_name)
    return list(notes.values())
