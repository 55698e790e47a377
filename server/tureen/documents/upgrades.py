"""Recalculates the content versions of sent documents after a release changes how they are calculated."""

from typing import Any

from django.apps import apps as global_apps
from django.apps.registry import Apps

from tureen.documents.content import calculate_content_version
from tureen.documents.models import Document
from tureen.documents.quotes.pricing import get_quoted_totals
from tureen.events.pricing import calculate_event_totals

PENDING_VERSION = "pending"  # A migration stores it, because historical models cannot load a document's content.
OUTDATED_VERSION = "outdated"


def recalculate_pending_versions(*, apps: Apps = global_apps, **kwargs: Any) -> None:
    """Receive `post_migrate`. Each document counts as current, unless the totals that it quotes have changed."""
    try:
        apps.get_model("documents", "Document")
    except LookupError:
        return
    for document_id in Document.objects.filter(content_version=PENDING_VERSION).values_list("id", flat=True):
        document = Document.objects.select_related("event__business", "event__client").get(id=document_id)
        is_current = get_quoted_totals(document) in (None, calculate_event_totals(document.event))
        document.content_version = calculate_content_version(document) if is_current else OUTDATED_VERSION
        document.save(update_fields=["content_version"])
