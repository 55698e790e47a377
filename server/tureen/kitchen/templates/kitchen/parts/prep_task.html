{% load i18n kitchen pdf tureen %}
<tr>
  <td><div class="tick{% if task.done and not recipe.planned.missing_portions %} done{% endif %}"></div></td>
  <td class="strong">{{ task.start_at|local_time:business }}</td>
  <td>
    <p class="strong">{{ dish.recipe.name|pdf_text }}{% for style, label in recipe|task_badges:business %} <span class="badge {{ style }}">{{ label }}</span>{% endfor %}</p>
    <p class="small">{{ task.event.title|pdf_text }} · {% blocktranslate with minutes=task.duration_min|number:business %}{{ minutes }} min{% endblocktranslate %}</p>
    <p class="ingredients">{% for line in recipe.lines %}{{ line.qty|number:business }}&nbsp;{{ line.unit|unit_label }}&nbsp;{{ line.name|pdf_text }}{% if not forloop.last %}&nbsp;· {% endif %}{% endfor %}</p>
  </td>
  <td class="small">{% include "kitchen/parts/dish_allergens.html" %}</td>
  <td class="end">{% include "kitchen/parts/dish_portions.html" %}</td>
</tr>
