from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q
from django.utils.translation import pgettext_lazy

from tureen.accounts.models import BusinessOwnedModel
from tureen.core.change_triggers import build_change_triggers
from tureen.core.models import MoneyField, PendingChange
from tureen.library.allergens import Allergen
from tureen.library.units import Unit
from tureen.media.models import MediaFile

MAX_HEADCOUNT = 5000
HEADCOUNT_VALIDATORS = [MinValueValidator(1), MaxValueValidator(MAX_HEADCOUNT)]
NON_NEGATIVE = [MinValueValidator(Decimal(0))]
POSITIVE = [MinValueValidator(Decimal("0.001"))]


class Station(models.TextChoices):
    COLD = "cold", pgettext_lazy("kitchen station", "Cold")
    HOT = "hot", pgettext_lazy("kitchen station", "Hot")
    PASTRY = "pastry", pgettext_lazy("kitchen station", "Pastry")
    BAKERY = "bakery", pgettext_lazy("kitchen station", "Bakery")
    BUTCHERY = "butchery", pgettext_lazy("kitchen station", "Butchery")
    OTHER = "other", pgettext_lazy("kitchen station", "Other")


class Ingredient(BusinessOwnedModel):
    name = models.CharField(max_length=200)
    unit = models.CharField(max_length=4, choices=Unit)
    unit_cost = models.DecimalField(max_digits=15, decimal_places=6, null=True, blank=True, validators=NON_NEGATIVE)
    pack_size = models.DecimalField(
        max_digits=10,
        decimal_places=3,
        null=True,
        blank=True,
        validators=POSITIVE,
        help_text="In the ingredient's unit.",
    )
    pack_price = MoneyField(null=True, blank=True, validators=NON_NEGATIVE)
    grams_per_ml = models.DecimalField(max_digits=6, decimal_places=3, null=True, blank=True, validators=POSITIVE)
    grams_per_each = models.DecimalField(max_digits=9, decimal_places=3, null=True, blank=True, validators=POSITIVE)
    allergens = ArrayField(models.CharField(max_length=10, choices=Allergen), default=list, blank=True)
    allergens_verified = models.BooleanField(default=False)
    supplier = models.CharField(max_length=200, blank=True)
    is_archived = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["business", "name"]),
            models.Index(fields=["business", "is_archived", "supplier"]),
        ]
        triggers = build_change_triggers(PendingChange.Subject.INGREDIENT, "id")


class Recipe(BusinessOwnedModel):
    name = models.CharField(max_length=200)
    yield_portions = models.PositiveIntegerField(validators=[MinValueValidator(1), MaxValueValidator(100_000)])
    station = models.CharField(max_length=10, choices=Station, default=Station.OTHER)
    active_minutes = models.PositiveIntegerField(default=30, validators=[MaxValueValidator(24 * 60)])
    lead_hours = models.PositiveIntegerField(default=0, validators=[MaxValueValidator(30 * 24)])
    overnight = models.BooleanField(default=False)
    method = models.TextField(max_length=20_000, blank=True)
    source_url = models.URLField(max_length=2000, blank=True)
    photo = models.ForeignKey(MediaFile, null=True, blank=True, on_delete=models.SET_NULL, related_name="+")
    sell_price = MoneyField(default=Decimal(0), validators=NON_NEGATIVE)
    is_archived = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["business", "name"])]
        constraints = [models.CheckConstraint(condition=Q(yield_portions__gte=1), name="recipe_yield_is_positive")]
        triggers = build_change_triggers(PendingChange.Subject.RECIPE, "id")


class RecipeLine(BusinessOwnedModel):
    recipe = models.ForeignKey(Recipe, on_delete=models.CASCADE, related_name="lines")
    ingredient = models.ForeignKey(Ingredient, on_delete=models.RESTRICT, related_name="recipe_lines")
    qty = models.DecimalField(max_digits=10, decimal_places=3, validators=POSITIVE)
    unit = models.CharField(max_length=4, choices=Unit)
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["position"]
        triggers = build_change_triggers(PendingChange.Subject.RECIPE, "recipe_id")


class StoredCosting(models.Model):
    """A recipe's RecipeCosting. A row may be outdated, so read it through `get_recipe_costings`."""

    recipe_id = models.UUIDField(primary_key=True)
    business_id = models.UUIDField()
    known_cost_per_portion = models.DecimalField(max_digits=100, decimal_places=60, help_text="Unrounded.")
    is_cost_complete = models.BooleanField()
    allergens = ArrayField(models.CharField(max_length=10, choices=Allergen))
    allergens_verified = models.BooleanField()


class Package(BusinessOwnedModel):
    class Icon(models.TextChoices):
        UTENSILS = "utensils"
        MARTINI = "martini"
        SANDWICH = "sandwich"
        SALAD = "salad"
        FLAME = "flame"
        BEEF = "beef"

    name = models.CharField(max_length=200)
    icon = models.CharField(max_length=10, choices=Icon, default=Icon.UTENSILS, help_text="Shown without a photo.")
    description = models.TextField(max_length=1000, blank=True)
    photo = models.ForeignKey(MediaFile, null=True, blank=True, on_delete=models.SET_NULL, related_name="+")
    price_per_head = MoneyField(default=Decimal(0), validators=NON_NEGATIVE)
    min_guests = models.PositiveIntegerField(default=1, validators=HEADCOUNT_VALIDATORS)
    published = models.BooleanField(default=False)
    is_archived = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(published=False) | Q(price_per_head__gt=0, is_archived=False),
                name="published_package_is_priced_and_active",
            )
        ]


class Course(BusinessOwnedModel):
    package = models.ForeignKey(Package, on_delete=models.CASCADE, related_name="courses")
    name = models.CharField(max_length=100)
    selection_count = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=[MinValueValidator(1)], help_text="Dishes the client picks. Null serves all."
    )
    is_meal_choice = models.BooleanField(default=False, help_text="Each guest eats one of the course's dishes.")
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(fields=["package"], condition=Q(is_meal_choice=True), name="one_meal_choice_course")
        ]


class CourseDish(BusinessOwnedModel):
    course = models.ForeignKey(Course, on_delete=models.CASCADE, related_name="dishes")
    recipe = models.ForeignKey(Recipe, on_delete=models.RESTRICT, related_name="course_dishes")
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["position"]
        constraints = [models.UniqueConstraint(fields=["course", "recipe"], name="recipe_unique_per_course")]
