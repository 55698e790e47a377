{% load allergen_labels i18n tureen %}
<strong>{{ dish.name|isolate }}</strong>
{% if dish.allergens %}
  <span class="small muted">{% blocktranslate with allergens=dish.allergens|allergen_list %}Contains: {{ allergens }}{% endblocktranslate %}</span>
{% elif dish.allergens_verified %}
  <span class="small muted">{% translate "No allergens listed" %}</span>
{% endif %}
{% if not dish.allergens_verified %}
  <span class="badge warning">{% icon "circle-alert" 13 %} {% translate "Allergens not verified" %}</span>
{% endif %}
