from django.apps import AppConfig


class BillingConfig(AppConfig):
    name = "tureen.billing"

    def ready(self) -> None:
        from tureen.billing.invoices.document_type import InvoiceDocumentType
        from tureen.documents.models import Document
        from tureen.documents.types import DOCUMENT_TYPES

        DOCUMENT_TYPES[Document.Kind.INVOICE] = InvoiceDocumentType()
