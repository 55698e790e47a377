"""Triggers that insert a PendingChange. Unlike signals, they also see bulk writes and cascades."""

import pgtrigger

from tureen.core.models import PendingChange

INSERT_CHANGES = f"INSERT INTO {PendingChange._meta.db_table} (business_id, subject, subject_id)"


def build_change_triggers(subject: PendingChange.Subject, id_column: str) -> list[pgtrigger.Trigger]:
    """Record every write to a model as a change of the `subject` in its `id_column`, which must never be updated."""
    return [
        pgtrigger.Trigger(
            name=f"record_{str(operation).lower()}",
            level=pgtrigger.Statement,
            when=pgtrigger.After,
            operation=operation,
            referencing=written_rows,
            func=f"{INSERT_CHANGES} SELECT DISTINCT business_id, '{subject}', {id_column} FROM written; RETURN NULL;",
        )
        for operation, written_rows in [
            (pgtrigger.Insert, pgtrigger.Referencing(new="written")),
            (pgtrigger.Update, pgtrigger.Referencing(new="written")),
            (pgtrigger.Delete, pgtrigger.Referencing(old="written")),
        ]
    ]


def build_event_part_triggers() -> list[pgtrigger.Trigger]:
    return build_change_triggers(PendingChange.Subject.EVENT, "event_id")


def build_business_trigger(*field_names: str) -> pgtrigger.Trigger:
    """Record a change of a Business's `field_names`, which outdates all of its figures."""
    return pgtrigger.Trigger(
        name="record_update",
        when=pgtrigger.After,
        operation=pgtrigger.Update,
        condition=pgtrigger.AnyChange(*field_names),
        func=f"{INSERT_CHANGES} VALUES (NEW.id, '{PendingChange.Subject.BUSINESS}', NEW.id); RETURN NULL;",
    )
