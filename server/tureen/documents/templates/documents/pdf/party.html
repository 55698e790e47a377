{% load pdf %}{# Context: `label`, and `party` with a name and the fields of AddressModel. #}{% spaceless %}
<p class="label">{{ label }}</p>
<p class="party-name">{{ party.name|pdf_text }}</p>
{% for line in party|address_lines %}<p>{{ line|pdf_text }}</p>{% endfor %}
{% endspaceless %}
