from datetime import timedelta

import time_machine

from dev.demo.business import Demo
from dev.demo.delivery import deliver_document, deliver_queued_emails
from tureen.accounts.models import Role, User
from tureen.documents.drafts import open_document
from tureen.documents.models import Document
from tureen.documents.sending import mark_viewed
from tureen.documents.signing.services import sign_contract
from tureen.events.models import Event

DOCUMENTATION_IP_ADDRESS = "192.0.2.17"
PROPOSAL_NOTES = {
    "Halden Labs awards dinner": "Maeve, here is the menu we talked through. Dessert will follow the awards.",
    "Saltmarsh Press book launch": "Iris, congratulations on the book. Every canapé can be eaten with one hand.",
}


def seed_documents(demo: Demo) -> None:
    owner = demo.get_user(Role.OWNER)
    for title, note in PROPOSAL_NOTES.items():
        with time_machine.travel(demo.events[title].created_at + timedelta(days=1)):
            proposal = demo.events[title].documents.get(kind=Document.Kind.PROPOSAL)
            mark_viewed(deliver_document(proposal, user=owner, note=note))
    for title, event in demo.events.items():
        if demo.final_statuses[title] in (Event.Status.CONTRACTED, Event.Status.CONFIRMED):
            seed_signed_contract(event, owner)


def seed_signed_contract(event: Event, owner: User) -> None:
    with time_machine.travel(event.created_at + timedelta(days=3)) as clock:
        draft = open_document(business=owner.business, event_id=event.id, kind=Document.Kind.CONTRACT)
        contract = deliver_document(draft, user=owner)
        clock.shift(timedelta(days=1))
        sign_contract(
            business=owner.business,
            document_id=contract.id,
            content_version=contract.content_version,
            signer_name=event.contact_name,
            ip_address=DOCUMENTATION_IP_ADDRESS,
        )
        deliver_queued_emails()
