{% extends "pdf/base.html" %}{% load i18n tureen %}
{% block content %}
  <style>
    .parties td { width: 50%; }
    .total { margin-top: 10pt; break-before: avoid; }
    .total td { padding: 3pt; vertical-align: middle; }
  </style>
  <table class="parties">
    <tr>
      <td>
        <p class="label">{% translate "Ordered by" %}</p>
        <strong>{{ business.name|isolate }}</strong>
        {% include "documents/pdf/address.html" with address=business %}
        <p class="muted"><bdi dir="ltr">{{ business.contact_phone }}</bdi></p>
      </td>
      <td>
        {% if order.supplier %}
          <p class="label">{% translate "Supplier" %}</p>
          <strong>{{ order.supplier|isolate }}</strong>
        {% endif %}
      </td>
    </tr>
  </table>
  <div class="panel">
    <table>
      <tr>
        <td>
          <p class="label">{% translate "Deliver to" %}</p>
          <p class="panel-title">{{ order.location.name|isolate }}</p>
        </td>
        <td class="end nowrap">
          <p class="label">{% translate "Order date" %}</p>
          <p class="panel-title">{{ order_date|local_date:business }}</p>
        </td>
      </tr>
    </table>
    {% if order.note %}<p class="multiline">{{ order.note|isolate }}</p>{% endif %}
  </div>
  <table class="rows">
    <thead>
      <tr>
        <th>{% translate "Description" %}</th>
        <th class="end">{% translate "Qty" %}</th>
        <th class="end">{% translate "Unit price" %}</th>
        <th class="end">{% translate "Net amount" %}</th>
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}{% with line=row.line unit=row.line.ingredient.get_unit_display %}
        <tr>
          <td>
            <strong>{{ line.ingredient.name|isolate }}</strong>
            {% if row.pack_count %}<p class="muted small">{{ row.pack_count|number:business }} × {{ line.ingredient.pack_size|number:business }} {{ unit }}</p>{% endif %}
          </td>
          <td class="end nowrap">{{ line.qty|number:business }} {{ unit }}</td>
          <td class="end nowrap">{{ row.unit_price|default:"–" }}</td>
          <td class="end nowrap">{% if row.unit_price %}<strong>{{ line.amount|money:business }}</strong>{% else %}–{% endif %}</td>
        </tr>
      {% endwith %}{% endfor %}
    </tbody>
  </table>
  {% if is_fully_priced %}
    <table class="total">
      <tr>
        <td class="panel-title">{% translate "Order total" %}</td>
        <td class="end figure">{{ order.total|money:business }}</td>
      </tr>
    </table>
  {% endif %}
{% endblock %}
