from typing import Any

from django import forms
from django.db import models
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from tureen.documents.models import MAX_SIGNER_NAME_LENGTH
from tureen.documents.signing.drawings import MAX_DRAWING_URI_LENGTH


class SignatureMethod(models.TextChoices):
    DRAWN = "drawn", pgettext_lazy("a signature", "Draw")
    TYPED = "typed", pgettext_lazy("a signature", "Type")


class SignatureForm(forms.Form):
    signer_name = forms.CharField(
        label=_("Full name"), max_length=MAX_SIGNER_NAME_LENGTH, widget=forms.TextInput({"autocomplete": "name"})
    )
    # The page's script offers drawing. Without it, the typed name is the signature.
    method = forms.ChoiceField(choices=SignatureMethod.choices, initial=SignatureMethod.TYPED, widget=forms.RadioSelect)
    drawing = forms.CharField(required=False, max_length=MAX_DRAWING_URI_LENGTH, widget=forms.HiddenInput)

    def clean_drawing(self) -> Any:
        if self.cleaned_data.get("method") != SignatureMethod.DRAWN:
            return ""
        if not self.cleaned_data["drawing"]:
            raise forms.ValidationError(_("Draw your signature in the box."))
        return self.cleaned_data["drawing"]
