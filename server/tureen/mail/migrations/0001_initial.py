import uuid

import django.contrib.postgres.fields
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="OutgoingEmail",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("queued", "Queued"),
                            ("sending", "Sending"),
                            ("sent", "Sent"),
                            ("failed", "Failed"),
                            ("unknown", "Unknown"),
                        ],
                        default="queued",
                        max_length=10,
                    ),
                ),
                (
                    "recipients",
                    django.contrib.postgres.fields.ArrayField(base_field=models.EmailField(max_length=254), size=None),
                ),
                ("sender_name", models.CharField(max_length=200)),
                ("reply_to", models.EmailField(blank=True, max_length=254)),
                ("subject", models.TextField()),
                ("text_body", models.TextField()),
                ("html_body", models.TextField()),
                ("attachments", models.JSONField(default=list)),
                ("remaining_attempts", models.PositiveSmallIntegerField()),
                ("error", models.TextField(blank=True)),
                ("refused_recipient", models.TextField(blank=True, db_default="")),
                ("finished_at", models.DateTimeField(null=True)),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
