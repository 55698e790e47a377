from typing import Any

from django import forms
from django.forms.renderers import TemplatesSetting
from django.utils.text import normalize_newlines


class FormRenderer(TemplatesSetting):
    """Makes `{{ field.as_field_group }}` render the label, control, help text and errors of the public pages."""

    field_template_name = "web/field.html"


class MultilineField(forms.CharField):
    def to_python(self, value: Any) -> str:
        # A browser counts a line break as one character for `maxlength`, then sends it as two.
        return normalize_newlines(super().to_python(value) or "")
