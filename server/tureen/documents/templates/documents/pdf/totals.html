{% load i18n tureen %}
<table class="summary">
  <tr>
    <td class="tax-note muted small">
      {% if business.has_reduced_rate %}{% blocktranslate with tax=business.tax_label|isolate %}{{ tax }} on the package is charged at the reduced rate for catering.{% endblocktranslate %}{% endif %}
    </td>
    <td>
      <table class="totals">
        <tr>
          <td class="muted">{% translate "Net total" %}</td>
          <td class="end nowrap"><strong>{{ totals.net|money:business }}</strong></td>
        </tr>
        {% for rate_total in totals.by_rate %}
          <tr>
            <td class="muted">{% blocktranslate with tax=business.tax_label|isolate rate=rate_total.tax_rate|percent:business amount=rate_total.net|money:business %}{{ tax }} {{ rate }} on {{ amount }}{% endblocktranslate %}</td>
            <td class="end nowrap"><strong>{{ rate_total.tax|money:business }}</strong></td>
          </tr>
        {% endfor %}
        <tr class="grand-total panel-title">
          <td>{% translate "Total" %}</td>
          <td class="end nowrap">{{ totals.gross|money:business }}</td>
        </tr>
        {% if deposit > 0 %}
          <tr>
            <td class="muted">{% blocktranslate with percent=business.deposit_percent|percent:business %}{{ percent }} deposit, after signing{% endblocktranslate %}</td>
            <td class="end nowrap"><strong>{{ deposit|money:business }}</strong></td>
          </tr>
        {% endif %}
      </table>
    </td>
  </tr>
</table>
