{% load i18n pdf %}
<h2>{% translate "Menu" %} · {{ package_name|pdf_text }}</h2>
<table class="rows">
  <thead>
    <tr><th>{% translate "Dish" %}</th><th class="wide-column">{% translate "Allergens" %}</th><th class="end medium-column">{% translate "Portions" %}</th></tr>
  </thead>
  {% for dish in dishes %}
  <tr>
    <td><strong>{{ dish.name|pdf_text }}</strong>{% if dish.course_name %} <span class="muted small">· {{ dish.course_name|pdf_text }}</span>{% endif %}</td>
    <td>{% include "kitchen/parts/dish_allergens.html" %}</td>
    <td class="end">{% include "kitchen/parts/dish_portions.html" %}</td>
  </tr>
  {% endfor %}
</table>
