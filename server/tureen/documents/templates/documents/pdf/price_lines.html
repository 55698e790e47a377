{% load i18n tureen %}
{# Context: `business`, and `lines` with label, quantity, unit_price, tax_rate, net and an optional description. #}
<table class="rows">
  <thead>
    <tr>
      <th>{% translate "Description" %}</th>
      <th class="end">{% translate "Qty" %}</th>
      <th class="end">{% translate "Unit price" %}</th>
      <th class="end">{{ business.tax_label|isolate }}</th>
      <th class="end">{% translate "Net amount" %}</th>
    </tr>
  </thead>
  <tbody>
    {% for line in lines %}
      <tr>
        <td>
          <strong>{{ line.label|isolate }}</strong>
          {% if line.description %}<p class="muted small">{{ line.description|isolate }}</p>{% endif %}
        </td>
        <td class="end nowrap">{{ line.quantity|number:business }}</td>
        <td class="end nowrap">{{ line.unit_price|money:business }}</td>
        <td class="end nowrap">{{ line.tax_rate|percent:business }}</td>
        <td class="end nowrap"><strong>{{ line.net|money:business }}</strong></td>
      </tr>
    {% endfor %}
  </tbody>
</table>
