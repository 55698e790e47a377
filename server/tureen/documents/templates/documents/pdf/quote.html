{% extends "pdf/base.html" %}{% load i18n tureen %}
{% block content %}
  <style>
    .parties td { width: 50%; }
    .menu td { padding: 4pt 3pt; }
    .menu .continued td { padding-bottom: 0; border-bottom: 0; }
    .course { width: 24%; }
    .allergens { width: 42%; }
    .unverified { color: #7a5200; font-weight: 600; }
    .remark { margin-top: 6pt; }
    .summary { margin-top: 8pt; break-inside: avoid; break-before: avoid; }
    .tax-note { width: 48%; padding: 3pt; padding-inline-end: 24pt; }
    .totals td { padding: 2pt 3pt; }
    .grand-total td { padding-top: 4pt; border-top: 0.75pt solid #0d1e19; }
  </style>
  <table class="parties">
    <tr>
      <td>
        <p class="label">{% translate "Caterer" %}</p>
        <strong>{{ business.name|isolate }}</strong>
        {% include "documents/pdf/address.html" with address=business %}
        {% if business.tax_reg_no %}<strong>{% filter isolate %}{{ business.registration_label }} {{ business.tax_reg_no|isolate }}{% endfilter %}</strong>{% endif %}
      </td>
      <td>
        <p class="label">{% translate "Client" %}</p>
        <strong>{{ event.client.billing_name|default:event.client.name|isolate }}</strong>
        {% include "documents/pdf/address.html" with address=event.client %}
        <p class="muted">{{ event.contact_name|isolate }}</p>
      </td>
    </tr>
  </table>
  <div class="panel">
    <table>
      <tr>
        <td>
          <p class="panel-title">{{ event.title|isolate }}</p>
          <p class="muted">{% include "documents/event_details.html" %}</p>
        </td>
        <td class="end nowrap">
          <p class="figure">{{ totals.gross|money:business }}</p>
          <p class="muted small">{% blocktranslate with tax=business.tax_label|isolate %}Total with {{ tax }}{% endblocktranslate %}</p>
        </td>
      </tr>
    </table>
  </div>
  {% block introduction %}{% endblock %}
  {% if courses %}{% include "documents/pdf/menu.html" %}{% endif %}
  <h2>{% translate "Price" %}</h2>
  {% include "documents/pdf/price_lines.html" %}
  {% include "documents/pdf/totals.html" %}
  {% block closing %}{% endblock %}
{% endblock %}
