{% extends "pdf/base.html" %}{% load pdf %}
{# The layout of invoices, quotes and purchase orders. Context: `price_table`, a PriceTable. #}
{% block content %}
<div class="columns">{% block parties %}{% endblock %}</div>
<div class="columns panel">
  <div class="column subject">{% block subject %}{% endblock %}</div>
  <div class="column headline">{% block headline %}{% endblock %}</div>
</div>
{% block introduction %}{% endblock %}
<table class="rows price-lines">
  <thead>
    <tr>
      <th class="description">{{ price_table.description_heading }}</th>
      {% for heading, width in price_table.figure_columns %}<th class="line-figure" style="width: {{ width|stringformat:'d' }}pt">{{ heading|pdf_text }}</th>{% endfor %}
    </tr>
  </thead>
  {% for row in price_table.rows %}
    <tr>
      <td class="description">{{ row.label|pdf_text }}{% if row.description %}<p class="caption">{{ row.description|pdf_text }}</p>{% endif %}</td>
      {% for figure in row.figures %}<td class="line-figure{% if forloop.last %} strong{% endif %}">{{ figure }}</td>{% endfor %}
    </tr>
  {% endfor %}
</table>
<div class="summary">
  <div class="columns">
    <div class="column summary-notes">{% block notes %}{% endblock %}</div>
    <div class="column totals">
      {% for row in price_table.total_rows %}<p class="term total-label {{ row.style }}">{{ row.label }}</p><p class="column total-amount {{ row.style }}">{{ row.amount }}</p>{% endfor %}
    </div>
  </div>
</div>
{% block closing %}{% endblock %}
{% endblock %}
