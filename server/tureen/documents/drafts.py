from django.db.models import Max

from tureen.documents.models import Document
from tureen.events.models import Event


def create_draft_document(*, event: Event, kind: str) -> Document:
    """Create the next version of `kind` for the locked `event`."""
    latest_version = event.documents.filter(kind=kind).aggregate(latest=Max("version", default=0))["latest"]
    return Document.objects.create(business=event.business, event=event, kind=kind, version=latest_version + 1)
