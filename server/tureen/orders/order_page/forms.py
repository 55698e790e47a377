"""The order page's form. Every step posts all the answers so far, so the server keeps no state between steps."""

from collections.abc import Iterator
from enum import IntEnum
from typing import cast
from uuid import UUID

from django import forms
from django.http import QueryDict
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.core.forms import MultilineField
from tureen.core.languages import get_active_language
from tureen.core.local_time import get_local_today
from tureen.library.models import MAX_HEADCOUNT
from tureen.orders.models import QuoteRequest
from tureen.orders.offers import CourseOffer, PackageOffer
from tureen.orders.questionnaire import (
    MENU_CHANGED_MESSAGE,
    PACKAGE_UNAVAILABLE_MESSAGE,
    Answers,
    build_course_choice,
    find_answer_errors,
    get_course_field_name,
)

DETAIL_FIELD_NAMES = ["date", "service_time", "headcount", "dietary", "end_client"]
CONTACT_FIELD_NAMES = ["venue", "contact_name", "contact_email", "contact_phone", "language"]


class Step(IntEnum):
    PACKAGE = 1
    DETAILS = 2
    CONTACT = 3
    SUBMIT = 4


def get_field_step(field_name: str) -> Step:
    if field_name == "package_id":
        return Step.PACKAGE
    return Step.CONTACT if field_name in CONTACT_FIELD_NAMES else Step.DETAILS


class OrderForm(forms.ModelForm[QuoteRequest]):
    class Meta:
        model = QuoteRequest
        fields = ["price_per_head", *DETAIL_FIELD_NAMES, *CONTACT_FIELD_NAMES]
        field_classes = {"dietary": MultilineField}
        labels = {
            "date": gettext_lazy("Date"),
            "service_time": gettext_lazy("Service time"),
            "dietary": gettext_lazy("Allergies and dietary needs"),
            "end_client": gettext_lazy("Who is the event for?"),
            "venue": gettext_lazy("Venue (if you know it)"),
            "contact_name": gettext_lazy("Your name"),
            "contact_email": gettext_lazy("Email"),
            "contact_phone": gettext_lazy("Phone (optional)"),
            "language": gettext_lazy("Language for emails and documents"),
        }
        help_texts = {"end_client": gettext_lazy("The person, couple or company hosting it.")}
        widgets = {
            "date": forms.DateInput({"type": "date"}),
            "service_time": forms.TimeInput({"type": "time"}),
            "headcount": forms.NumberInput({"inputmode": "numeric", "max": MAX_HEADCOUNT}),
            "dietary": forms.Textarea({"rows": 2, "dir": "auto"}),
            "contact_name": forms.TextInput({"autocomplete": "name"}),
            "contact_email": forms.EmailInput({"autocomplete": "email", "dir": "ltr"}),
            "contact_phone": forms.TelInput({"autocomplete": "tel"}),
        }

    def __init__(self, posted_data: QueryDict, *, business: Business, offers: list[PackageOffer]) -> None:
        offers_by_id = {str(offer.package.id): offer for offer in offers}
        data = posted_data.copy()
        data.setdefault("package_id", str(offers[0].package.id))
        data.setdefault("language", get_active_language())
        super().__init__(data)
        self.posted_data = posted_data
        self.business = business
        self.offer = offers_by_id.get(data.get("package_id", ""))
        self.fields["package_id"] = forms.CharField(required=False)
        self.fields["contact_name"].required = self.fields["contact_email"].required = True
        self.fields["date"].widget.attrs["min"] = get_local_today(business.time_zone).isoformat()
        if self.offer:
            self.add_offer_fields(self.offer)

    def add_offer_fields(self, offer: PackageOffer) -> None:
        self.fields["headcount"].label = _("Guests (%(minimum)d+)") % {"minimum": offer.package.min_guests}
        self.fields["headcount"].widget.attrs["min"] = offer.package.min_guests
        for index, course in enumerate(offer.courses):
            # A course without a choice is posted too, so that a change to its dishes is noticed.
            self.fields[get_course_field_name(index)] = forms.TypedMultipleChoiceField(
                choices=[(dish.id, dish.name) for dish in course.dishes],
                coerce=UUID,
                required=False,
                error_messages={"invalid_choice": MENU_CHANGED_MESSAGE},
            )

    def clean(self) -> None:
        if self.offer is None:
            raise forms.ValidationError({"package_id": PACKAGE_UNAVAILABLE_MESSAGE})
        answers = {name: value for name, value in self.cleaned_data.items() if name in self.Meta.fields}
        answers["package"] = self.offer.package
        answers["courses"] = [
            build_course_choice(course, self.cleaned_data.get(get_course_field_name(index), []))
            for index, course in enumerate(self.offer.courses)
        ]
        self.answers = cast(Answers, answers)
        for field_name, message in find_answer_errors(self.answers, business=self.business, offer=self.offer).items():
            if not self.has_error(field_name):
                self.add_error(field_name, message)

    def advance_to_step(self, requested_step: Step) -> Step:
        """Return `requested_step`, or the first earlier step that has errors. Only that step's errors are kept."""
        step = min([requested_step, *map(get_field_step, self.errors)])
        for field_name in list(self.errors):
            if step == requested_step or get_field_step(field_name) != step:
                del self.errors[field_name]
        return step

    def list_hidden_answers(self, step: Step) -> list[tuple[str, str]]:
        """Return the posted names and values that `step` has no control for, and the price that it shows."""
        field_names = [name for name in self.fields if get_field_step(name) != step and name != "price_per_head"]
        hidden_answers = [(name, value) for name in field_names for value in self.posted_data.getlist(name)]
        if self.offer:
            hidden_answers.append(("price_per_head", str(self.offer.package.price_per_head)))
        return hidden_answers

    def list_courses(self) -> Iterator[tuple[CourseOffer, forms.BoundField]]:
        for index, course in enumerate(self.offer.courses if self.offer else []):
            yield course, self[get_course_field_name(index)]


class TotalQueryForm(forms.Form):
    package_id = forms.UUIDField()
    headcount = forms.IntegerField(min_value=1, max_value=MAX_HEADCOUNT)
