from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.core.errors import DomainError
from tureen.crm.models import MAX_NOTES_LENGTH, Client
from tureen.crm.signals import clients_merging
from tureen.events.models import Event

DETAIL_FIELDS = ["contact_name", "email", "phone", "billing_name", "tax_reg_no"]
ADDRESS_FIELDS = ["address_line1", "address_line2", "city", "region", "postal_code", "country"]


class InvalidMergeError(DomainError):
    code = "invalid_merge"
    user_message = gettext_lazy("Choose a different client to merge.")


class MergedNotesTooLongError(DomainError):
    code = "merged_notes_too_long"
    user_message = gettext_lazy("Together these clients’ notes pass 5,000 characters. Shorten them, then merge.")


class ClientHasEventsError(DomainError):
    code = "client_has_events"
    user_message = gettext_lazy("A client with events can’t be deleted. You can merge it into another client.")


def lock_client(*, business: Business, client_id: UUID) -> Client:
    return Client.objects.select_for_update().get(business=business, id=client_id)


@transaction.atomic
def merge_clients(*, business: Business, client_id: UUID, duplicate_id: UUID) -> Client:
    """Give `client_id` the events, bookers and notes of `duplicate_id`, and the details it lacks. Delete the latter."""
    if client_id == duplicate_id:
        raise InvalidMergeError(f"client_id={client_id} equals duplicate_id")
    # Events are locked first, as in an invoice's change of its client. ID order serializes two opposite merges.
    list(Event.objects.filter(business=business, client_id=duplicate_id).select_for_update(no_key=True).order_by("id"))
    clients = {row_id: lock_client(business=business, client_id=row_id) for row_id in sorted([client_id, duplicate_id])}
    client, duplicate = clients[client_id], clients[duplicate_id]
    copy_missing_details(source=duplicate, target=client)
    if len(client.notes) > MAX_NOTES_LENGTH:
        raise MergedNotesTooLongError(f"merged notes exceed MAX_NOTES_LENGTH={MAX_NOTES_LENGTH}")
    client.save()
    client.bookers.add(*duplicate.bookers.all())
    duplicate.events.update(client=client)
    clients_merging.send(sender=Client, client=client, duplicate=duplicate)
    duplicate.delete()
    return client


def copy_missing_details(*, source: Client, target: Client) -> None:
    missing_fields = [name for name in DETAIL_FIELDS if not getattr(target, name)]
    if source.address_line1 and not target.address_line1:  # Parts of two addresses are never combined.
        missing_fields += ADDRESS_FIELDS
    for name in missing_fields:
        setattr(target, name, getattr(source, name))
    if source.notes not in target.notes:
        target.notes = f"{target.notes}\n\n{source.notes}".strip()


@transaction.atomic
def delete_client(*, business: Business, client_id: UUID) -> None:
    client = lock_client(business=business, client_id=client_id)
    if client.events.exists():
        raise ClientHasEventsError(f"client_id={client_id} has events")
    client.delete()
