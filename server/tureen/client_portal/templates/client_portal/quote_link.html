{% load i18n tureen %}
<a class="document-link highlighted" href="{% url 'client_document' event.client_token quote.id %}" target="_blank">
  {% icon "file-text" %}
  <span class="document-name">
    {{ quote.get_kind_display }} · {% blocktranslate count count=quote.page_count %}{{ count }} page{% plural %}{{ count }} pages{% endblocktranslate %}
    <small>{% blocktranslate with amount=quoted_totals.gross|money:business tax=business.tax_label|isolate %}Total {{ amount }} with {{ tax }}{% endblocktranslate %}</small>
  </span>
  <span class="document-action">{% translate "Read" context "verb" %}</span>
</a>
