{% extends "pdf/base.html" %}{% load pdf %}
{# The layout of invoices, quotes and purchase orders. Context: `price_table`, a PriceTable. #}
{% block content %}
<section>
  <div class="columns">{% block parties %}{% endblock %}</div>
</section>
<section>
  <div class="columns panel">
    <div class="column subject">{% block subject %}{% endblock %}</div>
    <div class="column headline">{% block headline %}{% endblock %}</div>
  </div>
</section>
{% block introduction %}{% endblock %}
{% for rows in price_table.rows|batches:120 %}
  {% if not forloop.first %}{% split_point %}{% endif %}
  <table class="rows price-lines">
    <thead>
      <tr>
        <th class="description">{{ price_table.description_heading }}</th>
        {% for heading, width in price_table.figure_columns %}<th class="line-figure" style="width: {{ width|stringformat:'d' }}pt">{{ heading|pdf_text }}</th>{% endfor %}
      </tr>
    </thead>
    {% for row in rows %}
      <tr>
        <td class="description">{{ row.label|pdf_text }}{% if row.description %}<p class="caption">{{ row.description|pdf_text }}</p>{% endif %}</td>
        {% for figure in row.figures %}<td class="line-figure{% if forloop.last %} strong{% endif %}">{{ figure }}</td>{% endfor %}
      </tr>
    {% endfor %}
  </table>
{% endfor %}
{# Columns stay on one page, so a long list of payments continues in further ones. #}
{% for rows in price_table.total_rows|batches:14 %}
  <section{% if forloop.first %} class="summary"{% endif %}>
    <div class="columns">
      {% if forloop.first %}<div class="column summary-notes">{% block notes %}{% endblock %}</div>{% endif %}
      <div class="column totals">
        {% for row in rows %}<p class="term total-label {{ row.style }}">{{ row.label }}</p><p class="column total-amount {{ row.style }}">{{ row.amount }}</p>{% endfor %}
      </div>
    </div>
  </section>
{% endfor %}
{% block closing %}{% endblock %}
{% endblock %}
