from dataclasses import dataclass

from django.db.models import Count, Q

from tureen.accounts.models import Business
from tureen.library.models import Ingredient, Package, Recipe


@dataclass(frozen=True)
class LibrarySummary:
    ingredient_count: int
    recipe_count: int
    published_package_count: int
    draft_package_count: int
    suppliers: list[str]


def get_library_summary(business: Business) -> LibrarySummary:
    is_active = Q(business=business, is_archived=False)
    counts_by_supplier = dict(Ingredient.objects.filter(is_active).values_list("supplier").annotate(count=Count("*")))
    return LibrarySummary(
        ingredient_count=sum(counts_by_supplier.values()),
        recipe_count=Recipe.objects.filter(is_active).count(),
        suppliers=sorted(filter(None, counts_by_supplier), key=str.casefold),
        **Package.objects.filter(is_active).aggregate(
            published_package_count=Count("id", filter=Q(published=True)),
            draft_package_count=Count("id", filter=Q(published=False)),
        ),
    )
