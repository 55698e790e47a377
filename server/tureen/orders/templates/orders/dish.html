{% load i18n tureen %}<span>{{ dish.name|isolate }}</span>
{% if dish.allergens %}<small>{{ dish.allergen_summary }}</small>{% endif %}
{% if not dish.allergens_verified %}<small class="unverified">{% translate "Allergens not verified" %}</small>{% endif %}
