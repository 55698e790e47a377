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
        ("library", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Event",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("title", models.CharField(max_length=200)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("draft", "Draft"),
                            ("quoted", "Quoted"),
                            ("contracted", "Contracted"),
                            ("confirmed", "Confirmed"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="draft",
                        max_length=10,
                    ),
                ),
                ("package_name", models.CharField(max_length=200)),
                (
                    "price_per_head",
                    tureen.core.models.MoneyField(
                        decimal_places=3,
                        max_digits=20,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "headcount",
                    models.PositiveIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(5000),
                        ]
                    ),
                ),
                (
                    "min_guests",
                    models.PositiveIntegerField(
                        db_default=1, default=1, help_text="The package's minimum at approval."
                    ),
                ),
                ("service_at", models.DateTimeField()),
                ("venue", models.CharField(blank=True, max_length=300)),
                ("contact_name", models.CharField(blank=True, max_length=200)),
                ("contact_email", models.EmailField(blank=True, max_length=254)),
                ("contact_phone", models.CharField(blank=True, max_length=40)),
                ("dietary_notes", models.TextField(blank=True, max_length=500)),
                ("notes", models.TextField(blank=True, help_text="Seen by owners and managers only.", max_length=5000)),
                ("cancel_reason", models.TextField(blank=True, max_length=1000)),
                (
                    "client_token",
                    models.CharField(default=tureen.core.models.generate_link_token, max_length=32, unique=True),
                ),
                (
                    "rsvp_token",
                    models.CharField(default=tureen.core.models.generate_link_token, max_length=32, unique=True),
                ),
                (
                    "booker",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="booked_events",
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
                    "client",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="events", to="crm.client"
                    ),
                ),
                (
                    "lead",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.SET_NULL, related_name="events", to="crm.lead"
                    ),
                ),
                (
                    "location",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="events", to="accounts.location"
                    ),
                ),
                (
                    "package",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="events", to="library.package"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CompletedDish",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("portions", models.PositiveIntegerField()),
                (
                    "cost",
                    tureen.core.models.MoneyField(
                        decimal_places=3,
                        help_text="Of all the portions. Null if the recipe's cost was incomplete.",
                        max_digits=20,
                        null=True,
                    ),
                ),
                ("position", models.PositiveSmallIntegerField()),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "recipe",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="+", to="library.recipe"
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="completed_dishes", to="events.event"
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
            },
        ),
        migrations.CreateModel(
            name="EventActivity",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("status", "Status"),
                            ("headcount", "Headcount"),
                            ("price_per_head", "Price Per Head"),
                            ("service_at", "Service At"),
                        ],
                        max_length=20,
                    ),
                ),
                ("old_value", models.CharField(blank=True, max_length=50)),
                ("new_value", models.CharField(max_length=50)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="activities", to="events.event"
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        help_text="Null for a client's action.",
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
        migrations.CreateModel(
            name="EventCharge",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("label", models.CharField(max_length=200)),
                (
                    "quantity",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=8,
                        validators=[django.core.validators.MinValueValidator(Decimal("0.001"))],
                    ),
                ),
                ("unit_price", tureen.core.models.MoneyField(decimal_places=3, max_digits=20)),
                (
                    "tax_category",
                    models.CharField(
                        choices=[("reduced", "Reduced"), ("standard", "Standard"), ("zero", "Zero")], max_length=10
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
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="charges", to="events.event"
                    ),
                ),
                (
                    "recipe",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="library.recipe",
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.CreateModel(
            name="EventDish",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("course_name", models.CharField(blank=True, max_length=100)),
                ("is_meal_choice", models.BooleanField(default=False)),
                ("position", models.PositiveSmallIntegerField()),
                (
                    "portions_override",
                    models.PositiveIntegerField(
                        blank=True,
                        help_text="Null derives the portions.",
                        null=True,
                        validators=[django.core.validators.MaxValueValidator(100000)],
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
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="dishes", to="events.event"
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
        migrations.CreateModel(
            name="SupplyCost",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("label", models.CharField(max_length=200)),
                (
                    "amount",
                    tureen.core.models.MoneyField(
                        decimal_places=3,
                        max_digits=20,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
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
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="supply_costs", to="events.event"
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.AddIndex(
            model_name="event",
            index=models.Index(fields=["business", "service_at"], name="events_even_busines_2ce7ba_idx"),
        ),
        migrations.AddIndex(
            model_name="event",
            index=models.Index(fields=["business", "status", "service_at"], name="events_even_busines_df7373_idx"),
        ),
        migrations.AddConstraint(
            model_name="event",
            constraint=models.CheckConstraint(
                condition=models.Q(("headcount__range", (1, 5000))), name="event_headcount_in_range"
            ),
        ),
        migrations.AddIndex(
            model_name="completeddish",
            index=models.Index(condition=models.Q(("cost", None)), fields=["event"], name="uncosted_dish_index"),
        ),
        migrations.AddConstraint(
            model_name="completeddish",
            constraint=models.UniqueConstraint(fields=("event", "recipe"), name="recipe_frozen_once_per_event"),
        ),
        migrations.AddConstraint(
            model_name="eventdish",
            constraint=models.UniqueConstraint(fields=("event", "recipe"), name="recipe_unique_per_event"),
        ),
    ]
