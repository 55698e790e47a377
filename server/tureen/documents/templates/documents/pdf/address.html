{% load tureen %}
{# Context: `address`, with the fields of AddressModel. #}
<div class="muted">
  {% if address.address_line1 %}<p>{{ address.address_line1|isolate }}</p>{% endif %}
  {% if address.address_line2 %}<p>{{ address.address_line2|isolate }}</p>{% endif %}
  {% if address.city or address.region or address.postal_code %}<p>{% filter isolate %}{{ address.city }} {{ address.region }} {{ address.postal_code }}{% endfilter %}</p>{% endif %}
  {% if address.country %}<p>{{ address.country|country_name }}</p>{% endif %}
</div>
