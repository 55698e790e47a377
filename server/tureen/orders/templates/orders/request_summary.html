{% load i18n tureen %}{# Context: `totals`, and `answers`, which is a QuoteRequest or the form's answers. #}
<p class="small muted">{{ answers.end_client|isolate }} · {{ answers.date|weekday_date:business }} · {{ answers.service_time|local_time:business }}</p>
<hr>
<div>
  <p class="row">
    <span class="muted">{% blocktranslate with package=answers.package.name|isolate headcount=answers.headcount|number:business price=answers.price_per_head|money:business %}{{ package }}, {{ headcount }} × {{ price }}{% endblocktranslate %}</span>
    <span class="amount">{{ totals.net|money:business }}</span>
  </p>
  <p class="row">
    <span class="muted">{{ business.tax_label|isolate }} {{ business.reduced_tax_rate|percent:business }}</span>
    <span class="amount">{{ totals.tax|money:business }}</span>
  </p>
</div>
<p class="row"><strong>{% translate "Estimated total" %}</strong> <span class="amount large">{{ totals.gross|money:business }}</span></p>
