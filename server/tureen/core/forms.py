from django.forms.renderers import TemplatesSetting


class FormRenderer(TemplatesSetting):
    """Makes `{{ field.as_field_group }}` render the label, control, help text and errors of the public pages."""

    field_template_name = "web/field.html"
