import uuid

import django.core.validators
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("events", "0001_initial"),
        ("library", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="RunSheetItem",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("title", models.CharField(max_length=200)),
                (
                    "offset_min",
                    models.SmallIntegerField(
                        help_text="Minutes after the service time. Negative before it.",
                        validators=[
                            django.core.validators.MinValueValidator(-2880),
                            django.core.validators.MaxValueValidator(2880),
                        ],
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
                        on_delete=django.db.models.deletion.CASCADE, related_name="run_sheet_items", to="events.event"
                    ),
                ),
            ],
            options={
                "ordering": ["offset_min", "created_at"],
            },
        ),
        migrations.CreateModel(
            name="PrepTask",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "station",
                    models.CharField(
                        choices=[
                            ("cold", "Cold"),
                            ("hot", "Hot"),
                            ("pastry", "Pastry"),
                            ("bakery", "Bakery"),
                            ("butchery", "Butchery"),
                            ("other", "Other"),
                        ],
                        max_length=10,
                    ),
                ),
                ("start_at", models.DateTimeField()),
                ("duration_min", models.PositiveIntegerField()),
                ("is_duration_edited", models.BooleanField(default=False)),
                ("overnight", models.BooleanField()),
                ("done", models.BooleanField(default=False)),
                ("done_at", models.DateTimeField(null=True)),
                (
                    "done_portions",
                    models.PositiveIntegerField(help_text="The projected portions when it was ticked.", null=True),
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
                        on_delete=django.db.models.deletion.CASCADE, related_name="prep_tasks", to="events.event"
                    ),
                ),
                (
                    "recipe",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="prep_tasks", to="library.recipe"
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["business", "start_at"], name="kitchen_pre_busines_8bf603_idx")],
                "constraints": [models.UniqueConstraint(fields=("event", "recipe"), name="one_prep_task_per_dish")],
            },
        ),
        migrations.CreateModel(
            name="SentCalendarEntry",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("uid", models.UUIDField()),
                ("summary", models.TextField()),
                ("start_at", models.DateTimeField()),
                ("duration", models.DurationField()),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to=settings.AUTH_USER_MODEL
                    ),
                ),
            ],
            options={
                "constraints": [models.UniqueConstraint(fields=("user", "uid"), name="calendar_entry_unique_per_user")],
            },
        ),
    ]
