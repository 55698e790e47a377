"""Converts table rows to guest drafts. A value that cannot be used is reported; a dietary note is never dropped."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from uuid import UUID

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from tureen.core.spreadsheets import Table, TableRow
from tureen.core.text import collapse_whitespace
from tureen.events.models import MAX_DIETARY_LENGTH
from tureen.guests.allergens.normalization import remove_diacritics
from tureen.guests.list_import.keywords import identify_answer, mentions_allergen
from tureen.guests.models import MAX_NAME_LENGTH, Guest

ADDRESS_DELIMITER_PATTERN = re.compile(r"[\s<>(),;:]+")
REMARK_DELIMITER_PATTERN = re.compile(r" [-–—](?= |$)|[()（）<>:]")


@dataclass
class GuestDraft:
    row_number: int
    name: str
    dietary: str
    email: str = ""
    rsvp: str = Guest.Rsvp.INVITED
    meal_recipe_id: UUID | None = None
    guest_id: UUID | None = None  # The guest on the list whom this row repeats.
    error: str = ""  # To be corrected before the import.
    warnings: list[str] = field(default_factory=list)

    def append_note(self, note: str) -> None:
        self.dietary = "; ".join(filter(None, [self.dietary, note]))


def normalize_name(name: str) -> str:
    return remove_diacritics(collapse_whitespace(name).casefold()).replace("’", "'")


def parse_guest_rows(table: Table, meal_ids_by_name: Mapping[str, UUID]) -> Iterator[GuestDraft]:
    for row in table.rows:
        if table.headings:
            yield build_draft(row.number, read_labelled_values(table, row), meal_ids_by_name)
        else:
            # Recipients copied from an email program share one line.
            is_address_list = all("@" in cell for cell in row.cells)
            for cells in [[cell] for cell in row.cells] if is_address_list else [row.cells]:
                yield build_draft(row.number, infer_values(cells, meal_ids_by_name), meal_ids_by_name)


def read_labelled_values(table: Table, row: TableRow) -> dict[str, str]:
    first_name, name, last_name = (table.get_value(row, column) for column in ("first_name", "name", "last_name"))
    # Beside a first-name column, "Name" or "Nom" is the last name, and "Nombre" beside a last-name one is the first.
    name_parts = [part for part in (first_name, last_name) if part and f" {part} " not in f" {name} "]
    name_parts.insert(1 if first_name in name_parts else 0, name)
    notes = [describe_dietary_cell(heading, value) for heading, value in table.get_cells(row, "dietary")]
    notes += [describe_unknown_cell(heading, value) for heading, value in table.get_cells(row, None)]
    full_name = " ".join(filter(None, name_parts))
    # A name column can hold a remark too: "Ann Lee (vegan)".
    notes += filter(mentions_allergen, map(str.strip, REMARK_DELIMITER_PATTERN.split(full_name)[1:]))
    return {
        "name": full_name,
        "dietary": "; ".join(dict.fromkeys(filter(None, notes))),
        **{column: table.get_value(row, column) for column in ("email", "rsvp", "meal")},
    }


def describe_dietary_cell(heading: str, value: str) -> str:
    """Return the note for one cell. In a checkbox column, such as "Nut allergy", the heading is the note."""
    answer = identify_answer(value)
    if answer in ("no", "none"):
        return ""
    if answer == "yes":
        return heading
    return f"{heading}: {value}" if mentions_allergen(heading) else value


def describe_unknown_cell(heading: str, value: str) -> str:
    """Keep text that has no heading, such as the rest of an unquoted note, and any text that mentions an allergen."""
    if not heading:
        return "" if value.isdigit() or "@" in value else value
    return f"{heading}: {value}" if mentions_allergen(value) and "@" not in value else ""


def infer_values(cells: list[str], meal_ids_by_name: Mapping[str, UUID]) -> dict[str, str]:
    """Assign the cells of a row without headings by their content. Text after the name is the dietary note."""
    values: dict[str, str] = {}
    notes = []
    for cell in cells:
        address = next((word for word in ADDRESS_DELIMITER_PATTERN.split(cell) if "@" in word), None)
        text = cell
        if address and "email" not in values:
            values["email"] = address
            text = cell.replace(address, "").strip(' <>",;:')
        if not text or text.isdigit():
            continue
        if "name" not in values:
            values["name"], note_in_name = split_note_from_name(text)
            notes.append(note_in_name)
        elif "rsvp" not in values and identify_answer(text) in Guest.Rsvp.values:
            values["rsvp"] = text
        elif "meal" not in values and normalize_name(text) in meal_ids_by_name:
            values["meal"] = text
        else:
            notes.append(text)
    return {**values, "dietary": ", ".join(filter(None, notes))}


def build_draft(row_number: int, values: Mapping[str, str], meal_ids_by_name: Mapping[str, UUID]) -> GuestDraft:
    email, meal, rsvp = (values.get(column, "") for column in ("email", "meal", "rsvp"))
    draft = GuestDraft(row_number, values.get("name") or email.partition("@")[0], values["dietary"])
    try:
        draft.email = Guest._meta.get_field("email").clean(email.lower().removeprefix("mailto:"), None)
    except ValidationError:
        draft.warnings.append(_("“%(value)s” isn’t an email address, so it’s left out.") % {"value": email})

    draft.meal_recipe_id = find_meal_id(meal, meal_ids_by_name)
    if draft.meal_recipe_id is None and identify_answer(meal) is None:
        # A meal column often holds a diet, such as "gluten-free".
        draft.append_note(_("Meal: %(meal)s") % {"meal": meal})
        draft.warnings.append(_("“%(value)s” isn’t a meal choice, so it’s kept as a note.") % {"value": meal})

    answer = identify_answer(rsvp)
    if answer is None:
        draft.append_note(rsvp if mentions_allergen(rsvp) else "")
        draft.warnings.append(_("“%(value)s” isn’t a yes or a no, so it counts as no answer.") % {"value": rsvp})
    elif answer in Guest.Rsvp.values:
        draft.rsvp = answer
    elif draft.meal_recipe_id:
        draft.rsvp = Guest.Rsvp.YES

    if not 0 < len(draft.name) <= MAX_NAME_LENGTH:
        draft.error = _("Enter a name of up to 200 characters.")
    elif len(draft.dietary) > MAX_DIETARY_LENGTH:
        draft.error = _("Shorten the dietary note to 500 characters.")
    return draft


def split_note_from_name(text: str) -> tuple[str, str]:
    """Split "Ann Lee (no nuts)" or "Ann Lee - no nuts". In "Ann Lee no nuts", the whole text is also the note."""
    name, *remarks = (part.strip() for part in REMARK_DELIMITER_PATTERN.split(collapse_whitespace(text)))
    return name, ", ".join(filter(None, remarks)) or (name if mentions_allergen(name) else "")


def find_meal_id(value: str, meal_ids_by_name: Mapping[str, UUID]) -> UUID | None:
    """Return the meal called `value`, or the only one whose name contains it as whole words."""
    search = normalize_name(value)
    partial_matches = [meal_id for name, meal_id in meal_ids_by_name.items() if f" {search} " in f" {name} "]
    return meal_ids_by_name.get(search) or (partial_matches[0] if len(partial_matches) == 1 else None)
