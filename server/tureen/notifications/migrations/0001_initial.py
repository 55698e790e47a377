import uuid

import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Notification",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("request_received", "Request Received"),
                            ("request_decided", "Request Decided"),
                            ("contract_signed", "Contract Signed"),
                            ("payment_received", "Payment Received"),
                            ("send_failed", "Send Failed"),
                            ("allergy_alert", "Allergy Alert"),
                            ("event_cancelled", "Event Cancelled"),
                            ("shift_assigned", "Shift Assigned"),
                            ("shift_changed", "Shift Changed"),
                            ("shift_cancelled", "Shift Cancelled"),
                        ],
                        max_length=30,
                    ),
                ),
                ("title", models.TextField()),
                ("body", models.TextField()),
                (
                    "target_id",
                    models.UUIDField(help_text="The request's ID for the `request_*` kinds, otherwise the event's ID."),
                ),
                ("read_at", models.DateTimeField(null=True)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notifications",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["user", "-created_at"], name="notificatio_user_id_05b4bc_idx"),
                    models.Index(
                        condition=models.Q(("read_at", None)),
                        fields=["user", "-created_at"],
                        name="unread_notification_index",
                    ),
                ],
            },
        ),
    ]
