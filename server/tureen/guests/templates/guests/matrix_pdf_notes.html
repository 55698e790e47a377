{% load i18n tureen %}
{% for alert in alerts %}
  <p class="note">
    <strong>{% if alert.guest_id %}{{ alert.guest_name|isolate }}{% else %}{% translate "Client’s note" %}{% endif %}</strong> · {{ alert.note|isolate }}
    {% if alert.severity == "own_meal" %}
      · <strong class="own-meal">{% blocktranslate with meal=alert.meal_name|isolate %}In their own meal: {{ meal }}{% endblocktranslate %}</strong>
    {% elif alert.meal_name %}
      · <span class="muted">{% blocktranslate with meal=alert.meal_name|isolate %}Meal: {{ meal }}{% endblocktranslate %}</span>
    {% endif %}
  </p>
{% endfor %}
