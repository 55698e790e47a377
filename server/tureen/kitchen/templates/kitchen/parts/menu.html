{% load i18n tureen %}
<h2>{% translate "Menu" %} · {{ event.package_name|isolate }}</h2>
<table class="rows">
  <thead>
    <tr><th>{% translate "Dish" %}</th><th class="wide-column">{% translate "Allergens" %}</th><th class="end medium-column">{% translate "Portions" %}</th></tr>
  </thead>
  {% for dish in briefing.dishes %}
  <tr>
    <td><strong>{{ dish.recipe.name|isolate }}</strong>{% if dish.course_name %} <span class="muted small">· {{ dish.course_name|isolate }}</span>{% endif %}</td>
    <td>{% include "kitchen/parts/dish_allergens.html" %}</td>
    <td class="end">{% include "kitchen/parts/dish_portions.html" %}</td>
  </tr>
  {% endfor %}
</table>
