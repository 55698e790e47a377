from django.apps import AppConfig
from django.db.models.signals import post_migrate


class DocumentsConfig(AppConfig):
    name = "tureen.documents"

    def ready(self) -> None:
        from tureen.documents.delivery import record_delivery
        from tureen.documents.models import Document
        from tureen.documents.quotes.types import ContractType, ProposalType
        from tureen.documents.types import DOCUMENT_TYPES
        from tureen.documents.upgrades import recalculate_pending_versions
        from tureen.mail.signals import email_finished

        DOCUMENT_TYPES[Document.Kind.PROPOSAL] = ProposalType()
        DOCUMENT_TYPES[Document.Kind.CONTRACT] = ContractType()
        email_finished.connect(record_delivery)
        post_migrate.connect(recalculate_pending_versions, sender=self)
