{% load allergen_labels i18n %}
{% if dish.allergens %}{{ dish.allergens|allergen_list }}{% elif dish.allergens_verified %}<span class="muted">{% translate "None listed" context "allergens" %}</span>{% endif %}
{% if not dish.allergens_verified %}<span class="badge">{% translate "Not verified" context "allergens" %}</span>{% endif %}
