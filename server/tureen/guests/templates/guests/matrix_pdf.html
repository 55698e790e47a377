{% extends "pdf/base.html" %}{% load allergen_labels i18n pdf tureen %}
{% block footer %} · &#x2068;{% blocktranslate with time=printed_at|date_time:business %}As of {{ time }}{% endblocktranslate %}&#x2069;{% endblock %}
{% block content %}
<p class="panel-title">{{ event.title|pdf_text }}</p>
<p class="muted">{{ event.service_at|date_time:business }}{% if event.venue %} · {{ event.venue|pdf_text }}{% endif %}</p>
<table class="rows matrix">
  <thead>
    <tr>
      <th>{% translate "Dish" %}</th>
      {% for column in matrix.columns %}<th class="cell{% if column.guest_count %} at-risk{% endif %}">{{ column.allergen|allergen_label }}</th>{% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for row in matrix.rows %}
      <tr>
        <td>
          <p class="strong">{{ row.dish.name|pdf_text }}</p>
          <p class="small muted">{% blocktranslate with number=row.portions|number:business %}Plates: {{ number }}{% endblocktranslate %}</p>
          {% if not row.dish.allergens_verified %}<p class="small unverified">{% translate "Allergens not verified" %}</p>{% endif %}
        </td>
        {% for column in matrix.columns %}<td class="cell{% if column.guest_count %} at-risk{% endif %}">{% if column.allergen not in row.dish.allergens %}{{ row.dish.allergens_verified|yesno:"–,?" }}{% elif column.guest_count %}<span class="risk-mark">!</span>{% else %}<span class="dot"></span>{% endif %}</td>{% endfor %}
      </tr>
    {% endfor %}
    <tr class="guest-counts">
      <td class="strong">{% translate "Guests at risk" %}</td>
      {% for column in matrix.columns %}<td class="cell{% if column.guest_count %} at-risk{% endif %}">{{ column.guest_count|number:business }}{{ column.is_in_client_note|yesno:"+," }}</td>{% endfor %}
    </tr>
  </tbody>
</table>
<table class="legend small muted">
  <tr>
    <td><span class="dot"></span> {% translate "Contains" %}</td>
    <td><span class="risk-mark">!</span> {% translate "Guests at risk" %}</td>
    <td>– {% translate "Not listed" %}</td>
    <td>? {% translate "Allergens not verified" %}</td>
  </tr>
</table>
{% if matrix.other_columns %}
  <h2>{% translate "Also contains" %}</h2>
  {% for column in matrix.other_columns %}
    <p><strong>{{ column.allergen|allergen_label }}</strong>{% for name in column.dish_names %} · {{ name|pdf_text }}{% endfor %}</p>
  {% endfor %}
{% endif %}
<h2>{% translate "Dietary alerts" %}</h2>
{% include "guests/note_groups.html" %}
{% endblock %}
