"""Prepares a pasted or uploaded guest list for review. Nothing is saved."""

import operator
from collections import defaultdict
from dataclasses import dataclass, replace
from uuid import UUID

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError
from tureen.core.spreadsheets import Table, TableSchema, parse_table, read_tables
from tureen.events.models import Event
from tureen.guests.list_import.keywords import identify_column, identify_unambiguous_column, mentions_allergen
from tureen.guests.list_import.parsing import GuestDraft, normalize_name, parse_guest_rows
from tureen.guests.rules import require_capacity, require_guest_limit
from tureen.guests.selectors import get_meal_names_by_id

GUEST_LIST_SCHEMA = TableSchema(identify_unambiguous_column, key_columns={"name", "first_name", "last_name", "email"})


class EmptyGuestListError(DomainError):
    code = "empty_guest_list"
    status_code = 422
    user_message = gettext_lazy("We found no guests in this list. Put each guest on a row, under the heading “Name”.")


@dataclass(frozen=True)
class GuestListReview:
    drafts: list[GuestDraft]
    ignored_headings: list[str]


def review_guest_file(*, event: Event, content: bytes) -> GuestListReview:
    return review_tables(event, read_tables(content, GUEST_LIST_SCHEMA))


def review_guest_text(*, event: Event, text: str) -> GuestListReview:
    return review_tables(event, [parse_table(text, GUEST_LIST_SCHEMA)])


def review_tables(event: Event, tables: list[Table]) -> GuestListReview:
    require_guest_limit(sum(len(table.rows) for table in tables))
    tables = [replace(table, columns=list(map(identify_header_column, table.headings))) for table in tables]
    meal_ids_by_name = {normalize_name(name): meal_id for meal_id, name in get_meal_names_by_id(event).items()}
    drafts = [draft for table in tables for draft in parse_guest_rows(table, meal_ids_by_name)]
    if not any(draft.name for draft in drafts):
        raise EmptyGuestListError(f"none of {len(drafts)} rows has a name")
    mark_repeated_rows(drafts)
    link_existing_guests(event, drafts)
    require_capacity(event, sum(draft.guest_id is None for draft in drafts))
    ignored_headings = [
        heading
        for table in tables
        for heading, column in zip(table.headings, table.columns, strict=True)
        if heading and column in (None, "unused")
    ]
    return GuestListReview(drafts, list(dict.fromkeys(ignored_headings)))


def identify_header_column(heading: str) -> str | None:
    """Once the header row is known, a heading that names an allergen or a diet marks a dietary column."""
    return identify_column(heading) or ("dietary" if mentions_allergen(heading) else None)


def mark_repeated_rows(drafts: list[GuestDraft]) -> None:
    first_drafts: dict[tuple[str, str], GuestDraft] = {}
    for draft in drafts:
        first_draft = first_drafts.setdefault((normalize_name(draft.name), draft.email), draft)
        if first_draft is not draft:
            draft.warnings.append(_("Row %(number)s has the same guest.") % {"number": first_draft.row_number})


def link_existing_guests(event: Event, drafts: list[GuestDraft]) -> None:
    """Pair drafts with guests of the same name, one to one: first by equal email, then where either has none."""
    emails_by_name: defaultdict[str, dict[UUID, str]] = defaultdict(dict)
    for guest_id, name, email in event.guests.order_by("created_at").values_list("id", "name", "email"):
        emails_by_name[normalize_name(name)][guest_id] = email
    for is_same_guest in (operator.eq, is_either_empty):
        for draft in [draft for draft in drafts if draft.guest_id is None]:
            emails_by_guest_id = emails_by_name[normalize_name(draft.name)]
            matches = (guest_id for guest_id, email in emails_by_guest_id.items() if is_same_guest(email, draft.email))
            if matched_id := next(matches, None):
                draft.guest_id = matched_id
                del emails_by_guest_id[matched_id]


def is_either_empty(first_email: str, second_email: str, /) -> bool:
    return not first_email or not second_email
