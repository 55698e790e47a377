"""The allergen matrix of an event, and its printable form."""

from collections import Counter
from dataclasses import dataclass
from typing import NamedTuple

from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.translation import gettext as _

from tureen.events.models import Event
from tureen.guests.alerts import DietaryAlert, DishAllergens, load_dish_allergens, load_guest_notes, match_event_notes
from tureen.guests.menus import get_served_dishes
from tureen.guests.note_groups import group_alerts
from tureen.library.allergens import ALLERGEN_CODES, FDA_ALLERGEN_CODES
from tureen.media.logos import build_logo_uri
from tureen.pdf.rendering import render_pdf


class MatrixRow(NamedTuple):
    dish: DishAllergens
    portions: int


class MatrixColumn(NamedTuple):
    allergen: str
    dish_names: list[str]
    guest_count: int  # A minimum when `is_in_client_note`, because that note does not say whom it concerns.
    is_in_client_note: bool


@dataclass(frozen=True)
class AllergenMatrix:
    headcount: int
    rows: list[MatrixRow]
    columns: list[MatrixColumn]  # The nine FDA allergens.
    other_columns: list[MatrixColumn]  # The other EU and UK allergens that a dish contains.
    matches: list[DietaryAlert]
    notes_to_review: list[DietaryAlert]

    @property
    def at_risk_guest_count(self) -> int:
        return sum(alert.guest_id is not None for alert in self.matches)

    @property
    def review_count(self) -> int:
        return len(self.notes_to_review)


def get_allergen_matrix(event: Event) -> AllergenMatrix:
    served_dishes = get_served_dishes(event)
    dishes = load_dish_allergens(served.recipe for served in served_dishes)
    alerts = match_event_notes(event.dietary_notes, load_guest_notes([event])[event.id], dishes)
    guest_counts = Counter(code for alert in alerts if alert.guest_id for code in alert.allergens)
    client_codes = {code for alert in alerts if alert.guest_id is None for code in alert.allergens}
    columns = [
        MatrixColumn(
            allergen=code,
            dish_names=[dish.name for dish in dishes if code in dish.allergens],
            guest_count=max(guest_counts[code], int(code in client_codes)),
            is_in_client_note=code in client_codes,
        )
        for code in ALLERGEN_CODES
    ]
    return AllergenMatrix(
        headcount=event.headcount,
        rows=[MatrixRow(dish, served.portions.projected) for dish, served in zip(dishes, served_dishes, strict=True)],
        columns=[column for column in columns if column.allergen in FDA_ALLERGEN_CODES],
        other_columns=[column for column in columns if column.allergen not in FDA_ALLERGEN_CODES and column.dish_names],
        matches=[alert for alert in alerts if alert.is_match],
        notes_to_review=[alert for alert in alerts if not alert.is_match],
    )


def render_matrix_pdf(event: Event) -> bytes:
    matrix = get_allergen_matrix(event)
    context = {
        "title": _("Allergen matrix"),
        "reference": "",
        "business": event.business,
        "logo_uri": build_logo_uri(event.business),
        "event": event,
        "matrix": matrix,
        "note_groups": group_alerts(matrix.matches + matrix.notes_to_review),
        "printed_at": timezone.now(),
    }
    return render_pdf(render_to_string("guests/matrix_pdf.html", context))
