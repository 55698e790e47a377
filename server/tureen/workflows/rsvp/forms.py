from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django import forms
from django.utils.translation import gettext_lazy as _

from tureen.core.forms import MultilineField
from tureen.core.models import generate_link_token
from tureen.core.text import collapse_whitespace
from tureen.events.models import MAX_DIETARY_LENGTH
from tureen.guests.alerts import DishAllergens
from tureen.guests.models import MAX_NAME_LENGTH, Guest
from tureen.mail.models import MAX_EMAIL_LENGTH
from tureen.workflows.rsvp.answers import Answer

UNDECIDED_MEAL = "undecided"


class AnswerForm(forms.Form):
    rsvp = forms.ChoiceField(
        label=_("Can you come?"),
        choices=[(Guest.Rsvp.YES, _("Yes, I’ll be there")), (Guest.Rsvp.NO, _("No, I can’t come"))],
        widget=forms.RadioSelect,
    )
    meal = forms.CharField(label=_("Choose your meal"), required=False)
    dietary = MultilineField(
        label=_("Allergies and dietary needs"),
        help_text=_("Name everything you need to avoid, in any language. Up to 500 characters."),
        max_length=MAX_DIETARY_LENGTH,
        required=False,
        widget=forms.Textarea({"rows": 3, "dir": "auto"}),
    )

    def __init__(self, *args: Any, meals: Sequence[DishAllergens], **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.meal_ids_by_value: dict[str, UUID] = {str(meal.recipe_id): meal.recipe_id for meal in meals}

    def clean_meal(self) -> UUID | None:
        if self.cleaned_data.get("rsvp") != Guest.Rsvp.YES or not self.meal_ids_by_value:
            return None
        value = self.cleaned_data["meal"]
        if value not in (*self.meal_ids_by_value, UNDECIDED_MEAL):
            raise forms.ValidationError(_("Choose one of these options."))
        return self.meal_ids_by_value.get(value)

    def build_answer(self) -> Answer:
        return Answer(self.cleaned_data["rsvp"], self.cleaned_data["meal"], self.cleaned_data["dietary"])


class SharedAnswerForm(AnswerForm):
    submission_key = forms.CharField(
        initial=generate_link_token, min_length=20, max_length=64, widget=forms.HiddenInput
    )
    name = forms.CharField(
        label=_("Full name"),
        max_length=MAX_NAME_LENGTH,
        widget=forms.TextInput({"autocomplete": "name", "dir": "auto"}),
    )
    email = forms.EmailField(
        label=_("Email (optional)"),
        help_text=_("We’ll send you a link for changing your answer."),
        max_length=MAX_EMAIL_LENGTH,
        required=False,
        widget=forms.EmailInput({"autocomplete": "email", "dir": "ltr"}),
    )

    def clean_name(self) -> str:
        return collapse_whitespace(self.cleaned_data["name"])

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()
