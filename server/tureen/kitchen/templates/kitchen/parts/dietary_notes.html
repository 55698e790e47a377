{% load allergen_labels i18n tureen %}
{% if briefing.alerts %}
<table class="rows">
  <thead>
    <tr><th class="medium-column">{% translate "Guest" %}</th><th>{% translate "Dietary notes" %}</th><th class="wide-column">{% translate "On the menu" %}</th></tr>
  </thead>
  {% for alert in briefing.alerts %}
  <tr{% if alert.is_match %} class="risk"{% endif %}>
    <td>
      <strong>{% if alert.guest_id %}{{ alert.guest_name|isolate }}{% else %}{% translate "Client’s note" %}{% endif %}</strong>
      {% if alert.meal_name %}<div class="small">{% blocktranslate with meal=alert.meal_name|isolate %}Chose {{ meal }}{% endblocktranslate %}</div>{% endif %}
    </td>
    <td class="multiline">{{ alert.note|isolate }}</td>
    <td>
      {% if alert.is_match %}
      <strong>{{ alert.allergens|allergen_list }}</strong>
      <div class="small">{% for name in alert.dish_names %}{{ name|isolate }}{% if not forloop.last %} · {% endif %}{% endfor %}</div>
      {% else %}
      <span class="muted">{% translate "Check this note against the menu" %}</span>
      {% endif %}
    </td>
  </tr>
  {% endfor %}
</table>
{% else %}
<p class="muted">{% translate "No dietary notes have been recorded." %}</p>
{% endif %}
