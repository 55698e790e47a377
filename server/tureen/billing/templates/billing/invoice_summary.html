{% load i18n tureen %}
<table class="summary">
  <tr>
    <td class="notes muted small">
      <p>
        {% if invoice.reduced_tax_rate is not None %}{% blocktranslate with tax=business.tax_label|isolate rate=invoice.reduced_tax_rate|percent:business %}Catering is charged at the reduced {{ tax }} rate of {{ rate }}.{% endblocktranslate %}{% endif %}
        {% blocktranslate with currency=business.currency %}All amounts are in {{ currency }}.{% endblocktranslate %}
      </p>
      {% if rules.service_code %}<p>{{ rules.service_code }}</p>{% endif %}
      {% if rules.has_place_of_supply %}<p>{% blocktranslate with place=place_of_supply|isolate %}Place of supply: {{ place }}{% endblocktranslate %}</p>{% endif %}
      {% if rules.legal_note %}<p>{{ rules.legal_note }}</p>{% endif %}
      {% if rules.has_signature_line %}<p class="signature-line">{% translate "Authorised signatory" %}</p>{% endif %}
      {% if zatca_qr_code %}<img class="qr-code" src="{{ zatca_qr_code }}" alt="">{% endif %}
    </td>
    <td>
      <table class="totals">
        <tr><td class="muted">{{ labels.net }}</td><td class="end nowrap"><strong>{{ invoice.totals.net|money:business }}</strong></td></tr>
        {% for row in tax_rows %}
          <tr>
            <td class="muted">{% blocktranslate with tax=row.name|isolate rate=row.tax_rate|percent:business|isolate net=row.net|money:business %}{{ tax }} {{ rate }} on {{ net }}{% endblocktranslate %}</td>
            <td class="end nowrap"><strong>{{ row.tax|money:business }}</strong></td>
          </tr>
        {% endfor %}
        <tr class="spacer"><td colspan="2"></td></tr>
        {% if not invoice.is_credit_note %}
          <tr class="subtotal"><td><b>{{ labels.total }}</b></td><td class="end nowrap"><strong>{{ invoice.totals.gross|money:business }}</strong></td></tr>
          {% for prepayment in invoice.prepayments %}
            <tr>
              <td class="muted">
                {% with date=prepayment.paid_on|local_date:business %}
                  {% if prepayment.kind == "deposit" %}{% blocktranslate %}Deposit paid {{ date }}{% endblocktranslate %}
                  {% else %}{% blocktranslate %}Paid {{ date }}{% endblocktranslate %}{% endif %}
                {% endwith %}
              </td>
              <td class="end nowrap"><strong>{{ prepayment.amount.copy_negate|money:business }}</strong></td>
            </tr>
          {% endfor %}
          <tr class="spacer"><td colspan="2"></td></tr>
        {% endif %}
        <tr class="grand-total">
          <td class="panel-title">{% if invoice.is_credit_note %}{{ labels.amount_credited }}{% else %}{{ labels.amount_due }}{% endif %}</td>
          <td class="end figure">{{ invoice.payable_amount|money:business }}</td>
        </tr>
      </table>
    </td>
  </tr>
</table>
