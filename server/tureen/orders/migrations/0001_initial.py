import uuid
from decimal import Decimal

import django.core.validators
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import tureen.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("crm", "0001_initial"),
        ("events", "0001_initial"),
        ("library", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="QuoteRequest",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("number", models.CharField(max_length=20)),
                (
                    "status",
                    models.CharField(
                        choices=[("pending", "Pending"), ("approved", "Approved"), ("declined", "Declined")],
                        default="pending",
                        max_length=10,
                    ),
                ),
                (
                    "channel",
                    models.CharField(
                        choices=[("order_link", "Order Link"), ("booker", "Booker"), ("staff", "Staff")],
                        default="order_link",
                        max_length=10,
                    ),
                ),
                (
                    "submission_key",
                    models.CharField(
                        blank=True,
                        help_text="Identifies an order page submission, and its confirmation page.",
                        max_length=64,
                    ),
                ),
                (
                    "price_per_head",
                    tureen.core.models.MoneyField(
                        decimal_places=3,
                        help_text="The price that the client saw.",
                        max_digits=20,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                ("end_client", models.CharField(max_length=200)),
                ("date", models.DateField()),
                ("service_time", models.TimeField()),
                (
                    "headcount",
                    models.PositiveIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(5000),
                        ]
                    ),
                ),
                ("venue", models.CharField(blank=True, max_length=300)),
                ("dietary", models.TextField(blank=True, max_length=500)),
                ("contact_name", models.CharField(blank=True, max_length=200)),
                ("contact_email", models.EmailField(blank=True, max_length=254)),
                ("contact_phone", models.CharField(blank=True, max_length=40)),
                (
                    "language",
                    models.CharField(
                        choices=[
                            ("en", "English"),
                            ("ar", "العربية"),
                            ("da", "Dansk"),
                            ("de", "Deutsch"),
                            ("es", "Español"),
                            ("fr", "Français"),
                            ("hi", "हिन्दी"),
                            ("it", "Italiano"),
                            ("ja", "日本語"),
                            ("ko", "한국어"),
                            ("nl", "Nederlands"),
                            ("pl", "Polski"),
                            ("pt", "Português"),
                            ("ru", "Русский"),
                            ("sv", "Svenska"),
                            ("tr", "Türkçe"),
                            ("zh-Hans", "简体中文"),
                        ],
                        default="en",
                        max_length=10,
                    ),
                ),
                ("decline_reason", models.TextField(blank=True, max_length=1000)),
                (
                    "booker",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="quote_requests",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "event",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="quote_request",
                        to="events.event",
                    ),
                ),
                (
                    "lead",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="quote_requests",
                        to="crm.lead",
                    ),
                ),
                (
                    "package",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="quote_requests",
                        to="library.package",
                    ),
                ),
                (
                    "source_event",
                    models.ForeignKey(
                        help_text="The event that was booked again.",
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="events.event",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="RequestDish",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("course_name", models.CharField(blank=True, max_length=100)),
                ("is_meal_choice", models.BooleanField(default=False)),
                ("position", models.PositiveSmallIntegerField()),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "quote_request",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="dishes", to="orders.quoterequest"
                    ),
                ),
                (
                    "recipe",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="+", to="library.recipe"
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
                "abstract": False,
            },
        ),
        migrations.AddIndex(
            model_name="quoterequest",
            index=models.Index(
                fields=["business", "status", "-created_at"],
                include=("price_per_head", "headcount"),
                name="request_status_index",
            ),
        ),
        migrations.AddConstraint(
            model_name="quoterequest",
            constraint=models.UniqueConstraint(fields=("business", "number"), name="request_number_unique"),
        ),
        migrations.AddConstraint(
            model_name="quoterequest",
            constraint=models.UniqueConstraint(
                condition=models.Q(("submission_key", ""), _negated=True),
                fields=("submission_key",),
                name="request_submitted_once",
            ),
        ),
        migrations.AddConstraint(
            model_name="quoterequest",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("event__isnull", False), ("status", "approved")),
                    models.Q(models.Q(("status", "approved"), _negated=True), ("event__isnull", True)),
                    _connector="OR",
                ),
                name="only_approved_request_has_event",
            ),
        ),
        migrations.AddConstraint(
            model_name="quoterequest",
            constraint=models.CheckConstraint(
                condition=models.Q(("decline_reason", ""), ("status", "declined"), _negated=True),
                name="declined_request_has_reason",
            ),
        ),
        migrations.AddConstraint(
            model_name="requestdish",
            constraint=models.UniqueConstraint(fields=("quote_request", "recipe"), name="recipe_unique_per_request"),
        ),
    ]
