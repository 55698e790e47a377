"""Real rows for the IDs in a generated request, so that it reaches the code behind the lookup."""

from contextlib import contextmanager
from functools import cached_property

from django.db import connection, transaction

from dev.mock_accounting.onboarding import connect_mock_provider
from tests.support.operations import ROUTES
from tests.support.rows import update_row
from tureen.accounts.models import Role
from tureen.accounts.tests.factories import LocationFactory, UserFactory
from tureen.billing.tests.factories import BANK_DETAILS, create_contracted_event
from tureen.crm.tests.factories import ClientFactory, LeadFactory
from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, SupplyCostFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.inventory.tests.factories import create_purchase_order, create_stock
from tureen.kitchen.tests.factories import RunSheetItemFactory, create_prep_task
from tureen.library.tests.factories import CourseDishFactory, CourseFactory, RecipeFactory
from tureen.staffing.tests.factories import ShiftFactory


@contextmanager
def discard_writes():
    """Check the deferred constraints, as a commit would, and then roll back."""
    with transaction.atomic():
        yield
        if not transaction.get_rollback():
            connection.check_constraints()
        transaction.set_rollback(True)


class SampleRows:
    """A contracted event with one of each of its parts."""

    def __init__(self, owner):
        self.owner = owner
        self.business = owner.business
        update_row(self.business, **BANK_DETAILS)
        self.event = create_contracted_event(self.business)
        self.recipe = create_prep_task(self.event, allergens=["milk"]).recipe
        self.event.dishes.update(is_meal_choice=True)
        self.ingredient = self.recipe.lines.get().ingredient
        self.crew = UserFactory(business=self.business, role=Role.CREW)
        self.guest = GuestFactory(event=self.event, email="ann@guest.example", dietary="no dairy")
        create_stock(owner, self.ingredient, 5)
        self.purchase_order = create_purchase_order(self.ingredient, 5)
        CourseDishFactory(course=CourseFactory(package=self.event.package), recipe=self.recipe)
        ShiftFactory(event=self.event, user=self.crew)
        for factory in (EventChargeFactory, SupplyCostFactory, RunSheetItemFactory):
            factory(event=self.event)

    @cached_property
    def ids_by_field_name(self):
        rows = {
            "clientId": self.event.client,
            "duplicateId": ClientFactory(business=self.business),
            "eventId": self.event,
            "eventIds": self.event,
            "ingredientId": self.ingredient,
            "leadId": LeadFactory(business=self.business),
            "locationId": self.event.location,
            "mealRecipeId": self.recipe,
            "packageId": self.event.package,
            "recipeId": RecipeFactory(business=self.business),
            "recipeIds": self.recipe,
            "targetLocationId": LocationFactory(business=self.business),
            "userId": self.crew,
            "userIds": self.crew,
        }
        return {name: str(row.id) for name, row in rows.items()}

    def prepare_operation(self, operation_id):
        """Create the rows that the operation needs, and return its path parameters."""
        if "Accounting" in operation_id and not ROUTES[operation_id].create_object:
            connect_mock_provider(self.owner, "xero")
        create_object = ROUTES[operation_id].create_object
        target = create_object(self.owner) if create_object else {}
        if isinstance(target, Event) and target.status == Event.Status.DRAFT:
            target = self.event
        values = target if isinstance(target, dict) else {"id": target.id}
        return {name: str(value) for name, value in values.items()}
