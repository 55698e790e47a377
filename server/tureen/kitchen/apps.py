from django.apps import AppConfig


class KitchenConfig(AppConfig):
    name = "tureen.kitchen"

    def ready(self) -> None:
        from tureen.documents.models import Document
        from tureen.documents.types import DOCUMENT_TYPES
        from tureen.kitchen.briefings.documents import BEO_TYPE, RUN_SHEET_TYPE
        from tureen.kitchen.prep_sheets.emails import delete_stored_attachments
        from tureen.mail.signals import email_finished

        DOCUMENT_TYPES[Document.Kind.BEO] = BEO_TYPE
        DOCUMENT_TYPES[Document.Kind.RUN_SHEET] = RUN_SHEET_TYPE
        email_finished.connect(delete_stored_attachments)
