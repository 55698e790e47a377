import uuid
from decimal import Decimal

import django.core.serializers.json
import django.db.models.deletion
from django.db import migrations, models

import tureen.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("documents", "0001_initial"),
        ("events", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Invoice",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("totals_data", models.JSONField(default=list, encoder=django.core.serializers.json.DjangoJSONEncoder)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("final", "Final"),
                            ("deposit", "Deposit"),
                            ("cancellation", "Cancellation"),
                            ("credit_note", "Credit Note"),
                        ],
                        max_length=20,
                    ),
                ),
                ("credit_reason", models.CharField(blank=True, max_length=300)),
                ("number", models.CharField(blank=True, max_length=20)),
                ("issued_at", models.DateTimeField(null=True)),
                ("issue_date", models.DateField()),
                ("supply_date", models.DateField()),
                ("due_date", models.DateField()),
                ("language", models.CharField(blank=True, max_length=10)),
                ("seller_data", models.JSONField(default=dict)),
                (
                    "buyer_data",
                    models.JSONField(default=dict, help_text="Empty in a draft that bills the event's client."),
                ),
                ("lines_data", models.JSONField(default=list, encoder=django.core.serializers.json.DjangoJSONEncoder)),
                (
                    "prepayments_data",
                    models.JSONField(default=list, encoder=django.core.serializers.json.DjangoJSONEncoder),
                ),
                ("amount_paid", tureen.core.models.MoneyField(decimal_places=3, default=Decimal("0"), max_digits=20)),
                ("amount_due", tureen.core.models.MoneyField(decimal_places=3, default=Decimal("0"), max_digits=20)),
                ("is_fully_credited", models.BooleanField(default=False)),
                ("reminded_at", models.DateTimeField(null=True)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "credited_invoice",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="credit_notes",
                        to="billing.invoice",
                    ),
                ),
                (
                    "document",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="invoice", to="documents.document"
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="invoices", to="events.event"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Payment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("totals_data", models.JSONField(default=list, encoder=django.core.serializers.json.DjangoJSONEncoder)),
                ("kind", models.CharField(choices=[("deposit", "Deposit"), ("balance", "Balance")], max_length=10)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("failed", "Failed"),
                            ("paid", "Paid"),
                            ("refunded", "Refunded"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="pending",
                        max_length=10,
                    ),
                ),
                ("amount", tureen.core.models.MoneyField(decimal_places=3, max_digits=20)),
                ("date", models.DateField(help_text="The due date of a request, then the date on which it was paid.")),
                (
                    "method",
                    models.CharField(
                        blank=True,
                        choices=[("card", "Card"), ("transfer", "Transfer"), ("cash", "Cash"), ("other", "Other")],
                        max_length=10,
                    ),
                ),
                ("provider_ref", models.CharField(blank=True, max_length=200)),
                ("requested_at", models.DateTimeField(null=True)),
                ("decline_count", models.PositiveIntegerField(default=0)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="payments", to="events.event"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Refund",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("totals_data", models.JSONField(default=list, encoder=django.core.serializers.json.DjangoJSONEncoder)),
                ("amount", tureen.core.models.MoneyField(decimal_places=3, max_digits=20)),
                ("date", models.DateField()),
                ("provider_ref", models.CharField(blank=True, max_length=200)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "payment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="refunds", to="billing.payment"
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.CreateModel(
            name="TaxEntry",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("invoice", "Invoice"),
                            ("credit_note", "Credit Note"),
                            ("advance", "Advance"),
                            ("advance_refund", "Advance Refund"),
                            ("advance_adjustment", "Advance Adjustment"),
                        ],
                        max_length=20,
                    ),
                ),
                ("date", models.DateField()),
                ("tax_rate", models.DecimalField(decimal_places=3, max_digits=6)),
                ("net", tureen.core.models.MoneyField(decimal_places=3, max_digits=20)),
                ("tax", tureen.core.models.MoneyField(decimal_places=3, max_digits=20)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="tax_entries", to="events.event"
                    ),
                ),
                (
                    "invoice",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.CASCADE, related_name="+", to="billing.invoice"
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="invoice",
            index=models.Index(fields=["business", "-issued_at"], name="billing_inv_busines_e16a41_idx"),
        ),
        migrations.AddIndex(
            model_name="invoice",
            index=models.Index(
                condition=models.Q(("amount_due__gt", 0)), fields=["business", "due_date"], name="unpaid_invoice_index"
            ),
        ),
        migrations.AddIndex(
            model_name="invoice",
            index=models.Index(
                fields=["business"], include=("amount_due", "amount_paid", "due_date"), name="receivables_index"
            ),
        ),
        migrations.AddIndex(
            model_name="invoice",
            index=models.Index(condition=models.Q(("kind", "credit_note")), fields=["event"], name="credit_note_index"),
        ),
        migrations.AddConstraint(
            model_name="invoice",
            constraint=models.UniqueConstraint(
                condition=models.Q(("number", ""), _negated=True),
                fields=("business", "number"),
                name="invoice_number_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="invoice",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("issued_at__isnull", True), ("number", "")),
                    models.Q(models.Q(("number", ""), _negated=True), ("issued_at__isnull", False)),
                    _connector="OR",
                ),
                name="invoice_numbered_when_issued",
            ),
        ),
        migrations.AddConstraint(
            model_name="invoice",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_fully_credited", False), ("kind__in", ["final", "cancellation"])),
                fields=("event",),
                name="one_uncredited_closing_invoice",
            ),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.CheckConstraint(condition=models.Q(("amount__gt", 0)), name="payment_amount_positive"),
        ),
        migrations.AddConstraint(
            model_name="payment",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status__in", ["pending", "failed"])),
                fields=("event",),
                name="one_open_payment_per_event",
            ),
        ),
        migrations.AddConstraint(
            model_name="refund",
            constraint=models.CheckConstraint(condition=models.Q(("amount__gt", 0)), name="refund_amount_positive"),
        ),
        migrations.AddIndex(
            model_name="taxentry",
            index=models.Index(fields=["business", "date"], name="billing_tax_busines_1c5167_idx"),
        ),
    ]
