from typing import Any, cast

from django import forms
from django.contrib.auth.password_validation import get_default_password_validators
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from tureen.accounts import regions
from tureen.accounts.models import Business
from tureen.accounts.onboarding.proposals import propose_regional_settings
from tureen.mail.models import MAX_EMAIL_LENGTH


class PercentField(forms.DecimalField):
    def __init__(self, *, label: StrOrPromise, help_text: StrOrPromise) -> None:
        super().__init__(label=label, help_text=help_text, min_value=0, max_value=100, decimal_places=3)
        self.widget.attrs["inputmode"] = "decimal"


class CountryForm(forms.Form):
    country = forms.ChoiceField(
        label=_("Country"),
        choices=lambda: [("", _("Choose your country")), *regions.list_country_choices()],
        help_text=_("We’ll suggest its currency, time zone and catering tax rate."),
        widget=forms.Select({"autocomplete": "country"}),
    )


class EmailForm(forms.Form):
    email = forms.EmailField(
        label=_("Email"), max_length=MAX_EMAIL_LENGTH, widget=forms.EmailInput({"autocomplete": "email", "dir": "ltr"})
    )

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()


class OwnerForm(EmailForm):
    owner_name = forms.CharField(label=_("Your name"), max_length=200, widget=forms.TextInput({"autocomplete": "name"}))


class BusinessForm(forms.ModelForm[Business]):
    time_zone = forms.ChoiceField(label=_("Time zone"))
    currency = forms.ChoiceField(label=_("Currency"), choices=regions.list_currency_choices)
    reduced_tax_rate = PercentField(label=_("Catering rate (%)"), help_text=_("For your menus."))
    standard_tax_rate = PercentField(label=_("Standard rate (%)"), help_text=_("For drinks and hire."))

    class Meta:
        model = Business
        fields = ["name", "tax_label", "registration_label", "tax_reg_no"]
        labels = {
            "name": _("Business name"),
            "tax_label": _("Name of the tax"),
            "registration_label": _("Tax number label"),
            "tax_reg_no": _("Tax number (optional)"),
        }
        help_texts = {"tax_reg_no": _("You’ll need it before you send your first invoice.")}
        widgets = {"name": forms.TextInput({"autocomplete": "organization"})}

    def __init__(self, data: Any, *, country: str) -> None:
        super().__init__(data, initial=propose_regional_settings(country))
        cast(forms.ChoiceField, self.fields["time_zone"]).choices = regions.list_time_zone_choices([country])


class PasswordForm(forms.Form):
    password = forms.CharField(
        label=_("New password"),
        help_text=_("At least 10 characters. A few unrelated words work well."),
        max_length=1000,
        strip=False,
        validators=[validator.validate for validator in get_default_password_validators()],
        # Django's own message has no Arabic translation.
        error_messages={"password_too_short": _("This password is too short. Use at least 10 characters.")},
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )
    repeated_password = forms.CharField(
        label=_("Repeat the password"), strip=False, widget=forms.PasswordInput({"autocomplete": "new-password"})
    )

    def clean_repeated_password(self) -> None:
        if self.cleaned_data["repeated_password"] != self.data.get("password"):
            raise forms.ValidationError(_("The two passwords don’t match."))
