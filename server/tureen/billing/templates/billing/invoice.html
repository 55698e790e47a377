{% extends "pdf/base.html" %}{% load i18n tureen %}
{% block footer %}{% if business.tax_reg_no %} · {{ business.registration_label|isolate }} {{ business.tax_reg_no|isolate }}{% endif %}{% endblock %}
{% block content %}
<style>
  /* PDF/A forbids image interpolation. */
  img { image-rendering: crisp-edges; }
  /* These three rules spare WeasyPrint from measuring each character to find a column's minimum width. */
  .parties, .panel table { table-layout: fixed; }
  .nowrap, .dates td, .letterhead .end { overflow-wrap: normal; }
  td.description, .letterhead .sender { max-width: 220pt; overflow-wrap: break-word; }
  {% if rules.required_language %}.letterhead h1 { font-size: 14pt; }{% endif %}
  .party { padding-inline-end: 12pt; }
  .party-name { font-size: 10.5pt; font-weight: 700; }
  .dates .end { padding-bottom: 4pt; padding-inline-start: 6pt; }
  .headline { width: 32%; }
  .panel td { vertical-align: middle; }
  .lines .description { width: 48%; padding-inline-start: 0; }
  .lines td { padding-block: 7pt; }
  .lines .end { padding-inline: 12pt 0; }
  .summary { margin-top: 10pt; table-layout: fixed; break-inside: avoid; }
  .notes { padding-top: 4pt; padding-inline-end: 60pt; }
  .notes p { margin-bottom: 4pt; }
  .totals td { padding: 3pt 0; vertical-align: baseline; overflow-wrap: normal; }
  .totals .subtotal td { padding-top: 8pt; border-top: 0.75pt solid #dce6e7; }
  .totals .grand-total td { padding-top: 9pt; border-top: 0.75pt solid #0d1e19; }
  .totals .spacer td { padding: 2pt 0; }
  .bank { margin: 18pt 0 0; padding-block: 10pt; }
  .bank-details td { padding-top: 3pt; }
  .bank-details .muted { width: 85pt; }
  .qr-caption { width: 96pt; padding-inline-end: 8pt; }
  .qr-cell, .qr-code { width: 88pt; }
  .qr-code { display: block; }
  .signature-line { margin-top: 36pt; padding-top: 3pt; border-top: 0.75pt solid #7b928b; }
</style>

<table class="parties">
  <tr>
    <td class="party">
      <p class="label">{{ labels.seller }}</p>
      <p class="party-name">{{ business.name|isolate }}</p>
      {% include "documents/pdf/address.html" with address=business %}
      {% if business.tax_reg_no %}<p><strong>{{ business.registration_label|isolate }} {{ business.tax_reg_no|isolate }}</strong></p>{% endif %}
    </td>
    <td class="party">
      <p class="label">{{ labels.buyer }}</p>
      <p class="party-name">{{ buyer.name|isolate }}</p>
      <div class="muted">
        {% include "documents/pdf/address.html" with address=buyer %}
        {% if buyer.tax_reg_no %}<p>{{ business.registration_label|isolate }} {{ buyer.tax_reg_no|isolate }}</p>{% endif %}
        {% if buyer.contact_name %}<p>{% blocktranslate with name=buyer.contact_name|isolate %}For {{ name }}{% endblocktranslate %}</p>{% endif %}
        {% if buyer.reference %}<p>{% blocktranslate with reference=buyer.reference|isolate %}Your reference: {{ reference }}{% endblocktranslate %}</p>{% endif %}
      </div>
    </td>
    <td>
      <p class="label">{{ labels.dates }}</p>
      <table class="dates">
        <tr><td class="muted">{{ labels.issue_date }}</td><td class="end nowrap"><strong>{{ invoice.issue_date|local_date:business }}</strong></td></tr>
        <tr><td class="muted">{{ labels.supply_date }}</td><td class="end nowrap"><strong>{{ invoice.supply_date|local_date:business }}</strong></td></tr>
        {% if not invoice.is_credit_note %}
          <tr><td class="muted">{{ labels.due_date }}</td><td class="end nowrap"><strong>{{ invoice.due_date|local_date:business }}</strong></td></tr>
        {% endif %}
      </table>
    </td>
  </tr>
</table>

<div class="panel">
  <table>
    <tr>
      <td>
        <p class="panel-title">{{ event.title|isolate }}</p>
        <p class="muted">
          {% if invoice.is_credit_note %}
            {% blocktranslate with invoice=credited_invoice_text %}Corrects: {{ invoice }}{% endblocktranslate %}<br>
            {% blocktranslate with reason=invoice.credit_reason|isolate %}Reason: {{ reason }}{% endblocktranslate %}
          {% else %}
            {{ event.service_at|date_time:business }}{% if event.venue %} · {{ event.venue|isolate }}{% endif %} ·
            {% blocktranslate count counter=event.headcount with count=event.headcount|number:business %}{{ count }} guest{% plural %}{{ count }} guests{% endblocktranslate %}
          {% endif %}
        </p>
      </td>
      <td class="end headline">
        <p class="figure">{{ invoice.payable_amount|default:invoice.totals.gross|money:business }}</p>
        <p class="muted small nowrap">
          {% if invoice.is_credit_note %}{{ labels.amount_credited }}
          {% elif invoice.payable_amount %}{% blocktranslate with date=invoice.due_date|local_date:business %}due by {{ date }}{% endblocktranslate %}
          {% else %}{% translate "Paid in full" %}{% endif %}
        </p>
      </td>
    </tr>
  </table>
</div>

<table class="rows lines">
  <thead>
    <tr>
      <th class="description">{{ labels.description }}</th>
      <th class="end">{{ labels.quantity }}</th>
      <th class="end">{{ labels.unit_price }}</th>
      <th class="end">{{ business.tax_label|isolate }}</th>
      {% if rules.has_line_tax %}<th class="end">{{ labels.line_tax }}</th>{% endif %}
      <th class="end">{{ labels.line_net }}</th>
    </tr>
  </thead>
  <tbody>
    {% for line in invoice.lines %}
      <tr>
        <td class="description">
          <strong>{{ line.label|isolate }}</strong>
          {% if line.description %}<p class="muted small">{{ line.description|isolate }}</p>{% endif %}
        </td>
        <td class="end nowrap">{{ line.quantity|number:business }}</td>
        <td class="end nowrap">{{ line.unit_price|money:business }}</td>
        <td class="end nowrap">{{ line.tax_rate|percent:business }}</td>
        {% if rules.has_line_tax %}<td class="end nowrap">{{ line.tax|money:business }}</td>{% endif %}
        <td class="end nowrap"><strong>{{ line.net|money:business }}</strong></td>
      </tr>
    {% endfor %}
  </tbody>
</table>

{% include "billing/invoice_summary.html" %}

{% if bank_transfer %}
  <div class="panel outlined bank">
    <table>
      <tr>
        <td>
          <p class="panel-title">{% translate "Pay by bank transfer" %}</p>
          <table class="bank-details">
            {% for label, value in bank_transfer.details %}
              <tr><td class="muted">{{ label }}</td><td><strong>{{ value|isolate }}</strong></td></tr>
            {% endfor %}
          </table>
        </td>
        {% with qr_code=bank_transfer.render_qr_code %}{% if qr_code %}
          <td class="end qr-caption"><strong>{% translate "Scan to pay" %}</strong><p class="muted small">{% translate "Use your banking app" %}</p></td>
          <td class="qr-cell"><img class="qr-code" src="{{ qr_code }}" alt=""></td>
        {% endif %}{% endwith %}
      </tr>
    </table>
  </div>
{% endif %}
{% endblock %}
