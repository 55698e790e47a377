import uuid

import encrypted_fields.fields
from django.db import migrations, models

import tureen.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="AccountingAuthorization",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "provider",
                    models.CharField(choices=[("quickbooks", "QuickBooks Online"), ("xero", "Xero")], max_length=20),
                ),
                (
                    "state_token",
                    models.CharField(default=tureen.core.models.generate_link_token, max_length=40, unique=True),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="AccountingConnection",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "provider",
                    models.CharField(choices=[("quickbooks", "QuickBooks Online"), ("xero", "Xero")], max_length=20),
                ),
                ("access_token", encrypted_fields.fields.EncryptedTextField()),
                ("refresh_token", encrypted_fields.fields.EncryptedTextField()),
                ("access_token_expires_at", models.DateTimeField()),
                ("is_revoked", models.BooleanField(default=False)),
                ("organisation_options", models.JSONField(default=list)),
                (
                    "paused_until",
                    models.DateTimeField(help_text="The end of the delay after an outage or a rate limit.", null=True),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AccountingOrganisation",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "provider",
                    models.CharField(choices=[("quickbooks", "QuickBooks Online"), ("xero", "Xero")], max_length=20),
                ),
                ("remote_id", models.TextField()),
                ("name", models.TextField()),
                ("country", models.TextField(blank=True)),
                ("start_date", models.DateField(help_text="Null until the mapping is saved.", null=True)),
                (
                    "revenue_account_id",
                    models.TextField(blank=True, help_text="A Xero account code or a QuickBooks item ID."),
                ),
                ("payment_account_id", models.TextField(blank=True)),
                (
                    "tax_codes",
                    models.JSONField(default=dict, help_text="The provider's tax code for each of Tureen's rates."),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AccountingSync",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("contact", "Contact"),
                            ("invoice", "Invoice"),
                            ("credit_note", "Credit Note"),
                            ("payment", "Payment"),
                            ("refund", "Refund"),
                        ],
                        max_length=20,
                    ),
                ),
                ("source_id", models.UUIDField(help_text="The ID of the Client, Invoice, Payment or Refund.")),
                ("date", models.DateField(null=True)),
                ("amount", tureen.core.models.MoneyField(decimal_places=3, max_digits=20, null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[("queued", "Queued"), ("synced", "Synced"), ("failed", "Failed")],
                        default="queued",
                        max_length=10,
                    ),
                ),
                ("error_code", models.CharField(blank=True, max_length=40)),
                ("error_values", models.JSONField(default=dict)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("idempotency_seed", models.UUIDField(default=uuid.uuid4)),
                ("remote_type", models.CharField(blank=True, max_length=20)),
                ("remote_id", models.TextField(blank=True)),
                ("remote_contact_id", models.TextField(blank=True)),
                ("synced_at", models.DateTimeField(null=True)),
            ],
        ),
    ]
