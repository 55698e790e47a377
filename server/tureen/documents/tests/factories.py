import factory
from django.utils import timezone

from tureen.documents.models import Document, Signature
from tureen.events.tests.factories import EventPartFactory


class DocumentFactory(EventPartFactory):
    class Meta:
        model = Document

    kind = Document.Kind.PROPOSAL


class SentDocumentFactory(DocumentFactory):
    """Its PDF is a placeholder. Use `deliver_document` for a rendered one."""

    status = Document.Status.SENT
    pdf = factory.django.FileField(data=b"%PDF-sent")
    page_count = 1
    sent_at = factory.LazyFunction(timezone.now)


class SignatureFactory(factory.django.DjangoModelFactory):
    """Requires `document`."""

    class Meta:
        model = Signature

    business = factory.SelfAttribute("document.business")
    signer_name = "Maeve Doran"
    signed_at = factory.LazyFunction(timezone.now)
    ip_address = "127.0.0.1"
    pdf = factory.django.FileField(data=b"%PDF-signed")
    page_count = 2


class SignedContractFactory(SentDocumentFactory):
    class Meta:
        skip_postgeneration_save = True

    kind = Document.Kind.CONTRACT
    status = Document.Status.SIGNED
    signature = factory.RelatedFactory(SignatureFactory, "document")
