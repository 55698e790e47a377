import uuid

import django.db.models.deletion
import django.db.models.functions.comparison
import django.db.models.functions.text
from django.db import migrations, models

import tureen.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("events", "0001_initial"),
        ("library", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Guest",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("name", models.CharField(max_length=200)),
                (
                    "email",
                    models.EmailField(
                        blank=True, help_text="Not unique: a household can share one address.", max_length=254
                    ),
                ),
                (
                    "rsvp",
                    models.CharField(
                        choices=[("invited", "Invited"), ("yes", "Yes"), ("no", "No")], default="invited", max_length=10
                    ),
                ),
                ("dietary", models.TextField(blank=True, max_length=500)),
                ("token", models.CharField(default=tureen.core.models.generate_link_token, max_length=32, unique=True)),
                ("invited_at", models.DateTimeField(help_text="When the invitation email was queued.", null=True)),
                ("reminded_at", models.DateTimeField(help_text="When the last reminder email was queued.", null=True)),
                (
                    "sort_key",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.text.Concat(
                            django.db.models.functions.text.Lower("name"),
                            models.Value(" "),
                            django.db.models.functions.comparison.Cast("id", models.CharField()),
                        ),
                        output_field=models.TextField(),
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
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="guests",
                        to="events.event",
                    ),
                ),
                (
                    "meal_recipe",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="library.recipe",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["event", "rsvp", "meal_recipe"], name="guests_gues_event_i_613a99_idx"),
                    models.Index(fields=["event", "sort_key"], name="guests_gues_event_i_cb56a9_idx"),
                    models.Index(fields=["event", "email"], name="guests_gues_event_i_03239c_idx"),
                    models.Index(
                        condition=models.Q(("dietary", ""), _negated=True),
                        fields=["event", "sort_key"],
                        name="guest_with_dietary_note",
                    ),
                ],
            },
        ),
    ]
