from typing import Any

from django.core.validators import EmailValidator
from django.utils.translation import gettext_lazy
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.tax import RateTotal
from tureen.documents.client_links import build_client_page_url
from tureen.documents.content import get_content_version, is_outdated
from tureen.documents.delivery import describe_delivery_error
from tureen.documents.models import MAX_NOTE_LENGTH, MAX_SIGNER_NAME_LENGTH, DeliveryState, Document
from tureen.documents.quotes.pricing import get_quoted_totals
from tureen.documents.selectors import is_latest_version, list_recipients
from tureen.documents.signing.drawings import MAX_DRAWING_URI_LENGTH
from tureen.events.models import Event
from tureen.events.pricing import is_reduced_rate
from tureen.mail.models import MAX_EMAIL_LENGTH

MAX_RECIPIENT_COUNT = 20


class DocumentSummarySerializer(serializers.Serializer[Any]):
    """Every role reads this, so it has no amount and no email address."""

    id = serializers.UUIDField()
    event_id = serializers.UUIDField()
    kind = serializers.ChoiceField(Document.Kind.values)
    version = serializers.IntegerField()
    title = serializers.CharField(help_text="In the document's language. Empty before the first send.")
    status = serializers.ChoiceField(Document.Status.values)
    delivery_state = serializers.ChoiceField(DeliveryState.values, allow_null=True)
    recipient_count = serializers.SerializerMethodField()
    sent_at = serializers.DateTimeField(allow_null=True)
    viewed_at = serializers.DateTimeField(allow_null=True)
    signed_at = serializers.DateTimeField(source="signature.signed_at", allow_null=True)
    signer_name = serializers.CharField(source="signature.signer_name", allow_null=True)

    def get_recipient_count(self, document: Document) -> int:
        return len(document.recipients)


class RecipientSerializer(serializers.Serializer[Any]):
    email = serializers.CharField()
    name = serializers.CharField()


class QuotedTaxSerializer(serializers.Serializer[Any]):
    tax_rate = QuantityField()
    tax = MoneyField()
    is_reduced = serializers.SerializerMethodField()

    def get_is_reduced(self, rate_total: RateTotal) -> bool:
        return is_reduced_rate(rate_total.tax_rate, self.context["business"])


class QuotedTotalsSerializer(serializers.Serializer[Any]):
    net = MoneyField()
    by_rate = QuotedTaxSerializer(many=True)
    gross = MoneyField()


class DocumentDetailSerializer(DocumentSummarySerializer):
    event_title = serializers.CharField(source="event.title")
    note = serializers.CharField()
    is_frozen = serializers.BooleanField()
    is_released = serializers.BooleanField(help_text="It was or may have been sent, so a send needs `isResend`.")
    is_event_open = serializers.SerializerMethodField()
    is_latest = serializers.SerializerMethodField()
    is_outdated = serializers.SerializerMethodField()
    content_version = serializers.SerializerMethodField()
    delivery_error = serializers.SerializerMethodField()
    recipients = serializers.SerializerMethodField()
    totals = serializers.SerializerMethodField()

    def get_is_event_open(self, document: Document) -> bool:
        return document.event.status in Event.OPEN_STATUSES

    def get_is_latest(self, document: Document) -> bool:
        return is_latest_version(document)

    def get_is_outdated(self, document: Document) -> bool:
        return self.get_is_event_open(document) and is_outdated(document)

    def get_content_version(self, document: Document) -> str:
        return get_content_version(document)

    def get_delivery_error(self, document: Document) -> str:
        return describe_delivery_error(document.email)

    @extend_schema_field(RecipientSerializer(many=True))
    def get_recipients(self, document: Document) -> Any:
        return RecipientSerializer(list_recipients(document), many=True).data

    @extend_schema_field(QuotedTotalsSerializer(allow_null=True))
    def get_totals(self, document: Document) -> Any:
        totals = get_quoted_totals(document)
        return QuotedTotalsSerializer(totals, context=self.context).data if totals else None


class DocumentPagesSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    file_name = serializers.CharField()
    page_urls = serializers.ListField(child=serializers.CharField())


class DocumentKindSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField([kind.value for kind in Document.VERSIONED_KINDS])


class DocumentNoteSerializer(serializers.Serializer[Any]):
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class DocumentSendSerializer(DocumentNoteSerializer):
    recipients = serializers.ListField(
        child=serializers.CharField(
            max_length=MAX_EMAIL_LENGTH,
            validators=[EmailValidator(gettext_lazy("“%(value)s” isn’t a valid email address."))],
        ),
        allow_empty=False,
        max_length=MAX_RECIPIENT_COUNT,
        error_messages={
            "empty": gettext_lazy("Add at least one recipient."),
            "max_length": gettext_lazy("Too many recipients. The limit is 20."),
        },
    )
    content_version = serializers.CharField(max_length=64)
    is_resend = serializers.BooleanField(default=False)

    def validate_recipients(self, recipients: list[str]) -> list[str]:
        return list(dict.fromkeys(email.lower() for email in recipients))


class InPersonSignatureSerializer(serializers.Serializer[Any]):
    signer_name = serializers.CharField(max_length=MAX_SIGNER_NAME_LENGTH)
    drawing = serializers.CharField(
        max_length=MAX_DRAWING_URI_LENGTH,
        help_text="A PNG data URI.",
        error_messages={"blank": gettext_lazy("Draw your signature in the box.")},
    )
    content_version = serializers.CharField(max_length=64)


class ClientLinkSerializer(serializers.Serializer[Any]):
    url = serializers.SerializerMethodField()

    def get_url(self, event: Event) -> str:
        return build_client_page_url(event)
