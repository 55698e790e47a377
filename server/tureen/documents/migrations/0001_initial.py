import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("events", "0001_initial"),
        ("mail", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Document",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("proposal", "Proposal"),
                            ("contract", "Contract"),
                            ("beo", "Banquet event order"),
                            ("runsheet", "Run sheet"),
                            ("invoice", "Invoice"),
                        ],
                        max_length=10,
                    ),
                ),
                ("version", models.PositiveIntegerField(default=1)),
                (
                    "status",
                    models.CharField(
                        choices=[("draft", "Draft"), ("sent", "Sent"), ("viewed", "Viewed"), ("signed", "Signed")],
                        default="draft",
                        max_length=10,
                    ),
                ),
                ("note", models.TextField(blank=True, max_length=2000)),
                ("pdf", models.FileField(blank=True, upload_to="documents/")),
                ("pdf_sha256", models.CharField(blank=True, max_length=64)),
                ("content_version", models.CharField(blank=True, max_length=64)),
                ("page_count", models.PositiveIntegerField(default=0)),
                ("title", models.CharField(blank=True, max_length=200)),
                (
                    "rate_totals",
                    models.JSONField(default=list, help_text="Net and tax per rate of a proposal or contract."),
                ),
                (
                    "recipients",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.EmailField(max_length=254), default=list, size=None
                    ),
                ),
                (
                    "may_have_been_sent",
                    models.BooleanField(default=False, help_text="True once any send had an unknown outcome."),
                ),
                ("sent_at", models.DateTimeField(null=True)),
                ("viewed_at", models.DateTimeField(null=True)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "email",
                    models.OneToOneField(
                        help_text="The latest send.",
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="document",
                        to="mail.outgoingemail",
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="documents", to="events.event"
                    ),
                ),
                (
                    "sent_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="DraftPdf",
            fields=[
                (
                    "document",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="documents.document",
                    ),
                ),
                ("html_sha256", models.CharField(max_length=64)),
                ("content", models.BinaryField()),
                ("page_count", models.PositiveIntegerField()),
            ],
        ),
        migrations.CreateModel(
            name="Signature",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("signer_name", models.CharField(max_length=200)),
                ("drawing", models.TextField(blank=True, help_text="A PNG data URI. Empty for a typed signature.")),
                ("signed_at", models.DateTimeField()),
                ("ip_address", models.TextField()),
                ("document_sha256", models.CharField(help_text="Of the PDF that was signed.", max_length=64)),
                (
                    "pdf",
                    models.FileField(
                        help_text="The signed pages followed by the evidence page.", upload_to="documents/"
                    ),
                ),
                ("page_count", models.PositiveIntegerField()),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "document",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="signature", to="documents.document"
                    ),
                ),
                (
                    "witness",
                    models.ForeignKey(
                        help_text="Null on the client's page.",
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddConstraint(
            model_name="document",
            constraint=models.UniqueConstraint(fields=("event", "kind", "version"), name="document_version_unique"),
        ),
    ]
