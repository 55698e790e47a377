from django.db import models

from tureen.accounts.models import BusinessOwnedModel, User


class Notification(BusinessOwnedModel):
    class Kind(models.TextChoices):
        REQUEST_RECEIVED = "request_received"
        REQUEST_DECIDED = "request_decided"
        CONTRACT_SIGNED = "contract_signed"
        PAYMENT_RECEIVED = "payment_received"
        SEND_FAILED = "send_failed"
        ORDER_SEND_FAILED = "order_send_failed"
        ALLERGY_ALERT = "allergy_alert"
        EVENT_CANCELLED = "event_cancelled"
        SHIFT_ASSIGNED = "shift_assigned"
        SHIFT_CHANGED = "shift_changed"
        SHIFT_CANCELLED = "shift_cancelled"
        SHIFT_OVERLAP = "shift_overlap"

    # The other kinds can name an amount or a client's contact.
    CREW_KINDS = (
        Kind.ALLERGY_ALERT,
        Kind.EVENT_CANCELLED,
        Kind.SHIFT_ASSIGNED,
        Kind.SHIFT_CHANGED,
        Kind.SHIFT_CANCELLED,
    )

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=30, choices=Kind)
    title = models.TextField()
    body = models.TextField()
    target_id = models.UUIDField(help_text="The ID of the request (`request_*`), purchase order (`order_*`) or event.")
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"]),
            models.Index(
                fields=["user", "-created_at"], condition=models.Q(read_at=None), name="unread_notification_index"
            ),
        ]
