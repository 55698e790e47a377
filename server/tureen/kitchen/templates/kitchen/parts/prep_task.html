{% load i18n kitchen tureen %}
<tr>
  <td><div class="tick{% if task.done and not recipe.planned.missing_portions %} done{% endif %}"></div></td>
  <td>
    <strong>{{ task.start_at|local_time:business }}</strong>
    <div class="muted small">{% blocktranslate with minutes=task.duration_min|number:business %}{{ minutes }} min{% endblocktranslate %}</div>
  </td>
  <td>
    <strong>{{ dish.recipe.name|isolate }}</strong>
    {% if task.overnight %}<span class="badge overnight">{% translate "Overnight" %}</span>{% endif %}
    {% if recipe.match_count %}<span class="badge risk">{% translate "Dietary alert" %}</span>{% endif %}
    {% if task.event|is_unconfirmed %}<span class="badge">{% translate "Not confirmed" %}</span>{% endif %}
    {% if recipe.planned.missing_portions %}
    <span class="badge">{% blocktranslate with portions=recipe.planned.missing_portions|number:business %}{{ portions }} more needed{% endblocktranslate %}</span>
    {% elif task.done %}<span class="badge done">{% translate "Done" context "prep task" %}</span>{% endif %}
    <div class="small">{{ task.event.title|isolate }}</div>
    <div class="muted small">{% for line in recipe.lines %}<span class="ingredient">{{ line.name|isolate }} <strong>{{ line.qty|number:business|isolate }} {{ line.unit|unit_label }}</strong></span>{% if not forloop.last %} · {% endif %}{% endfor %}</div>
  </td>
  <td class="small">{% include "kitchen/parts/dish_allergens.html" %}</td>
  <td class="end">{% include "kitchen/parts/dish_portions.html" %}</td>
</tr>
