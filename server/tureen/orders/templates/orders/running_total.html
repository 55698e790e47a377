{% load i18n tureen %}{% if totals %}
  <p class="amount">{{ totals.gross|money:business }}</p>
  <p class="small muted">{% blocktranslate with package=package.name|isolate tax=business.tax_label %}{{ package }}, with {{ tax }}{% endblocktranslate %}</p>
{% else %}
  <p class="amount">{{ package.price_per_head|money:business }}</p>
  <p class="small muted">{% blocktranslate with tax=business.tax_label %}Per head, before {{ tax }}{% endblocktranslate %}</p>
{% endif %}
