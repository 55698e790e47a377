{% extends "documents/pdf/priced_document.html" %}{% load i18n pdf tureen %}
{% block footer %}{% if business.tax_reg_no %} · &#x2068;{{ business.registration_label }} &#x2068;{{ business.tax_reg_no }}&#x2069;&#x2069;{% endif %}{% endblock %}

{% block parties %}
  <div class="column party">
    {% include "documents/pdf/party.html" with label=labels.seller party=business %}
    {% if business.tax_reg_no %}<p class="strong">{% include "documents/pdf/tax_number.html" with party=business %}</p>{% endif %}
  </div>
  <div class="column party">
    {% include "documents/pdf/party.html" with label=labels.buyer party=buyer %}
    {% if buyer.tax_reg_no %}<p>{% include "documents/pdf/tax_number.html" with party=buyer %}</p>{% endif %}
    {% if buyer.contact_name %}<p>{% blocktranslate with name=buyer.contact_name|pdf_text %}For {{ name }}{% endblocktranslate %}</p>{% endif %}
    {% if buyer.reference %}<p>{% blocktranslate with reference=buyer.reference|pdf_text %}Your reference: {{ reference }}{% endblocktranslate %}</p>{% endif %}
  </div>
  <div class="column dates">
    <p class="label">{{ labels.dates }}</p>
    {% for label, date in dates %}<p class="term date-label">{{ label }}</p><p class="column date">{{ date|local_date:business }}</p>{% endfor %}
  </div>
{% endblock %}

{% block subject %}
  <p class="panel-title">{{ event.title|pdf_text }}</p>
  {% if invoice.is_credit_note %}
    <p>{% blocktranslate with invoice=credited_invoice_text %}Corrects: {{ invoice }}{% endblocktranslate %}</p>
    <p>{% blocktranslate with reason=invoice.credit_reason|pdf_text %}Reason: {{ reason }}{% endblocktranslate %}</p>
  {% else %}
    <p>{% include "documents/event_details.html" %}</p>
  {% endif %}
{% endblock %}

{% block headline %}
  <p class="figure">{{ invoice.payable_amount|default:invoice.totals.gross|money:business }}</p>
  {% if invoice.is_credit_note %}
    <p>{{ labels.amount_credited }}</p>
  {% elif invoice.payable_amount %}
    <p>{% blocktranslate with date=invoice.due_date|local_date:business %}due by {{ date }}{% endblocktranslate %}</p>
  {% else %}
    <p>{% translate "Paid in full" %}</p>
  {% endif %}
{% endblock %}

{% block notes %}
  {% if invoice.reduced_tax_rate is not None %}{% blocktranslate with tax=business.tax_label|pdf_text rate=invoice.reduced_tax_rate|percent:business %}Catering is charged at the reduced {{ tax }} rate of {{ rate }}.{% endblocktranslate %} {% endif %}{% blocktranslate with currency=business.currency %}All amounts are in {{ currency }}.{% endblocktranslate %}
  {% if rules.service_code %}<p class="remark">{{ rules.service_code }}</p>{% endif %}
  {% if rules.has_place_of_supply %}<p class="remark">{% blocktranslate with place=place_of_supply|pdf_text %}Place of supply: {{ place }}{% endblocktranslate %}</p>{% endif %}
  {% if rules.legal_note %}<p class="remark">{{ rules.legal_note }}</p>{% endif %}
  {% if rules.has_signature_line %}<p class="signature-line">{% translate "Authorised signatory" %}</p>{% endif %}
  {% if zatca_qr_code %}<img class="qr-code remark" src="{{ zatca_qr_code }}" alt="">{% endif %}
{% endblock %}

{% block closing %}{% if bank_transfer %}
  <section>
    <div class="columns panel outlined bank">
      <div class="column bank-details">
        <p class="panel-title">{% translate "Pay by bank transfer" %}</p>
        {% for label, value in bank_transfer.details %}<p class="term bank-label">{{ label }}</p><p class="column bank-value">{{ value|pdf_text }}</p>{% endfor %}
      </div>
      {% if payment_qr_code %}
        <div class="column qr-caption">{% translate "Scan to pay" %}<p class="caption">{% translate "Use your banking app" %}</p></div>
        <img class="column qr-code" src="{{ payment_qr_code }}" alt="">
      {% endif %}
    </div>
  </section>
{% endif %}{% endblock %}
