{% load allergen_labels i18n %}{% spaceless %}
{% if dish.allergens %}<p>{{ dish.allergens|allergen_list }}</p>{% elif dish.allergens_verified %}<p class="muted">{% translate "None listed" context "allergens" %}</p>{% endif %}
{% if not dish.allergens_verified %}<p class="unverified">{% translate "Not verified" context "allergens" %}</p>{% endif %}
{% endspaceless %}
