import uuid
from decimal import Decimal

import django.contrib.postgres.fields
import django.core.validators
import django.db.models.deletion
from django.db import migrations, models

import tureen.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("media", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Ingredient",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("name", models.CharField(max_length=200)),
                (
                    "unit",
                    models.CharField(
                        choices=[("g", "g"), ("kg", "kg"), ("ml", "ml"), ("l", "l"), ("each", "each")], max_length=4
                    ),
                ),
                (
                    "unit_cost",
                    models.DecimalField(
                        blank=True,
                        decimal_places=6,
                        max_digits=15,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "pack_size",
                    models.DecimalField(
                        blank=True,
                        decimal_places=3,
                        help_text="In the ingredient's unit.",
                        max_digits=10,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0.001"))],
                    ),
                ),
                (
                    "pack_price",
                    tureen.core.models.MoneyField(
                        blank=True,
                        decimal_places=3,
                        max_digits=20,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "grams_per_ml",
                    models.DecimalField(
                        blank=True,
                        decimal_places=3,
                        max_digits=6,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0.001"))],
                    ),
                ),
                (
                    "grams_per_each",
                    models.DecimalField(
                        blank=True,
                        decimal_places=3,
                        max_digits=9,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0.001"))],
                    ),
                ),
                (
                    "allergens",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("milk", "Milk"),
                                ("egg", "Eggs"),
                                ("fish", "Fish"),
                                ("shellfish", "Shellfish"),
                                ("tree_nut", "Tree nuts"),
                                ("peanut", "Peanuts"),
                                ("wheat", "Wheat"),
                                ("soy", "Soy"),
                                ("sesame", "Sesame"),
                                ("gluten", "Gluten"),
                                ("celery", "Celery"),
                                ("mustard", "Mustard"),
                                ("lupin", "Lupin"),
                                ("mollusc", "Molluscs"),
                                ("sulphite", "Sulphites"),
                            ],
                            max_length=10,
                        ),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                ("allergens_verified", models.BooleanField(default=False)),
                ("supplier", models.CharField(blank=True, max_length=200)),
                ("is_archived", models.BooleanField(default=False)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Package",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("name", models.CharField(max_length=200)),
                (
                    "icon",
                    models.CharField(
                        choices=[
                            ("utensils", "Utensils"),
                            ("martini", "Martini"),
                            ("sandwich", "Sandwich"),
                            ("salad", "Salad"),
                            ("flame", "Flame"),
                            ("beef", "Beef"),
                        ],
                        default="utensils",
                        help_text="Shown without a photo.",
                        max_length=10,
                    ),
                ),
                ("description", models.TextField(blank=True, max_length=1000)),
                (
                    "price_per_head",
                    tureen.core.models.MoneyField(
                        decimal_places=3,
                        default=Decimal("0"),
                        max_digits=20,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "min_guests",
                    models.PositiveIntegerField(
                        default=1,
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(5000),
                        ],
                    ),
                ),
                ("published", models.BooleanField(default=False)),
                ("is_archived", models.BooleanField(default=False)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "photo",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="media.mediafile",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Course",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("name", models.CharField(max_length=100)),
                (
                    "selection_count",
                    models.PositiveSmallIntegerField(
                        blank=True,
                        help_text="Dishes the client picks. Null serves all.",
                        null=True,
                        validators=[django.core.validators.MinValueValidator(1)],
                    ),
                ),
                (
                    "is_meal_choice",
                    models.BooleanField(default=False, help_text="Each guest eats one of the course's dishes."),
                ),
                ("position", models.PositiveSmallIntegerField()),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "package",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="courses", to="library.package"
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
            },
        ),
        migrations.CreateModel(
            name="Recipe",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("name", models.CharField(max_length=200)),
                (
                    "yield_portions",
                    models.PositiveIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(100000),
                        ]
                    ),
                ),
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
                        default="other",
                        max_length=10,
                    ),
                ),
                (
                    "active_minutes",
                    models.PositiveIntegerField(
                        default=30, validators=[django.core.validators.MaxValueValidator(1440)]
                    ),
                ),
                (
                    "lead_hours",
                    models.PositiveIntegerField(default=0, validators=[django.core.validators.MaxValueValidator(720)]),
                ),
                ("overnight", models.BooleanField(default=False)),
                ("method", models.TextField(blank=True, max_length=20000)),
                ("source_url", models.URLField(blank=True, max_length=2000)),
                (
                    "sell_price",
                    tureen.core.models.MoneyField(
                        decimal_places=3,
                        default=Decimal("0"),
                        max_digits=20,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                ("is_archived", models.BooleanField(default=False)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "photo",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="media.mediafile",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CourseDish",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("position", models.PositiveSmallIntegerField()),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.business"
                    ),
                ),
                (
                    "course",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="dishes", to="library.course"
                    ),
                ),
                (
                    "recipe",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="course_dishes", to="library.recipe"
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
            },
        ),
        migrations.CreateModel(
            name="RecipeLine",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "qty",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=10,
                        validators=[django.core.validators.MinValueValidator(Decimal("0.001"))],
                    ),
                ),
                (
                    "unit",
                    models.CharField(
                        choices=[("g", "g"), ("kg", "kg"), ("ml", "ml"), ("l", "l"), ("each", "each")], max_length=4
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
                    "ingredient",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="recipe_lines",
                        to="library.ingredient",
                    ),
                ),
                (
                    "recipe",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="lines", to="library.recipe"
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
            },
        ),
        migrations.AddIndex(
            model_name="ingredient",
            index=models.Index(fields=["business", "name"], name="library_ing_busines_b09b94_idx"),
        ),
        migrations.AddIndex(
            model_name="ingredient",
            index=models.Index(fields=["business", "is_archived", "supplier"], name="library_ing_busines_2a70a4_idx"),
        ),
        migrations.AddConstraint(
            model_name="package",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("published", False), models.Q(("is_archived", False), ("price_per_head__gt", 0)), _connector="OR"
                ),
                name="published_package_is_priced_and_active",
            ),
        ),
        migrations.AddConstraint(
            model_name="course",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_meal_choice", True)), fields=("package",), name="one_meal_choice_course"
            ),
        ),
        migrations.AddIndex(
            model_name="recipe",
            index=models.Index(fields=["business", "name"], name="library_rec_busines_118726_idx"),
        ),
        migrations.AddConstraint(
            model_name="recipe",
            constraint=models.CheckConstraint(
                condition=models.Q(("yield_portions__gte", 1)), name="recipe_yield_is_positive"
            ),
        ),
        migrations.AddConstraint(
            model_name="coursedish",
            constraint=models.UniqueConstraint(fields=("course", "recipe"), name="recipe_unique_per_course"),
        ),
    ]
