{% extends "pdf/base.html" %}{% load allergen_labels i18n tureen %}
{% block footer %} · {% blocktranslate with time=printed_at|date_time:business %}As of {{ time }}{% endblocktranslate %}{% endblock %}
{% block content %}
<style>
  .matrix { margin-top: 12pt; table-layout: fixed; }
  .matrix th, .matrix td { padding: 5pt 1pt; vertical-align: middle; }
  .matrix .cell { width: 40pt; text-align: center; }
  .matrix th.cell { font-size: 7.5pt; overflow-wrap: anywhere; }
  .matrix .at-risk { background: #fdeeec; color: #b42318; font-weight: 700; }
  .dot { display: inline-block; width: 7pt; height: 7pt; border-radius: 4pt; background: #0d1e19; }
  .risk-mark { display: inline-block; width: 13pt; border-radius: 4pt; background: #b42318; color: #fff; font-weight: 700; line-height: 13pt; text-align: center; }
  .unverified { color: #7a5200; font-weight: 600; }
  .legend { margin-top: 8pt; }
  .panel.group { margin: 6pt 0; padding: 9pt 12pt; }
  .note { margin-top: 3pt; color: #0d1e19; overflow-wrap: anywhere; }
  .own-meal { color: #b42318; }
</style>
<p class="panel-title">{{ event.title|isolate }}</p>
<p class="muted">{{ event.service_at|date_time:business }}{% if event.venue %} · {{ event.venue|isolate }}{% endif %}</p>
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
          <strong>{{ row.dish.name|isolate }}</strong>
          <p class="small muted">{% blocktranslate with number=row.portions|number:business %}Plates: {{ number }}{% endblocktranslate %}</p>
          {% if not row.dish.allergens_verified %}<p class="small unverified">{% translate "Allergens not verified" %}</p>{% endif %}
        </td>
        {% for column in matrix.columns %}
          <td class="cell{% if column.guest_count %} at-risk{% endif %}">{% if column.allergen not in row.dish.allergens %}<span class="muted">{{ row.dish.allergens_verified|yesno:"–,?" }}</span>{% elif column.guest_count %}<span class="risk-mark">!</span>{% else %}<span class="dot"></span>{% endif %}</td>
        {% endfor %}
      </tr>
    {% endfor %}
    <tr>
      <td><strong>{% translate "Guests at risk" %}</strong></td>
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
    <p><strong>{{ column.allergen|allergen_label }}</strong>{% for name in column.dish_names %} · {{ name|isolate }}{% endfor %}</p>
  {% endfor %}
{% endif %}
{% if match_groups %}<h2>{% translate "Guests at risk" %}</h2>{% endif %}
{% for alerts in match_groups %}
  <div class="panel danger group">
    <p><strong>{{ alerts.0.allergens|allergen_list }}</strong>{% for name in alerts.0.dish_names %} · {{ name|isolate }}{% endfor %}</p>
    {% include "guests/matrix_pdf_notes.html" %}
  </div>
{% endfor %}
{% if matrix.notes_to_review %}
  <h2>{% translate "Other notes to read" %}</h2>
  {% include "guests/matrix_pdf_notes.html" with alerts=matrix.notes_to_review %}
{% endif %}
{% endblock %}
