{% extends "documents/pdf/priced_document.html" %}{% load i18n pdf tureen %}
{% block parties %}
  <div class="column party half">
    {% include "documents/pdf/party.html" with label=_("Caterer") party=business %}
    {% if business.tax_reg_no %}<p class="strong">{% include "documents/pdf/tax_number.html" with party=business %}</p>{% endif %}
  </div>
  <div class="column party half">
    {% include "documents/pdf/party.html" with label=_("Client") party=client %}
    {% if event.contact_name != client.name %}<p>{{ event.contact_name|pdf_text }}</p>{% endif %}
  </div>
{% endblock %}

{% block subject %}
  <p class="panel-title">{{ event.title|pdf_text }}</p>
  <p>{% include "documents/event_details.html" %}</p>
{% endblock %}

{% block headline %}
  <p class="figure">{{ totals.gross|money:business }}</p>
  <p>{% blocktranslate with tax=business.tax_label|pdf_text %}Total with {{ tax }}{% endblocktranslate %}</p>
{% endblock %}

{% block introduction %}
  {% if courses %}{% include "documents/pdf/menu.html" %}{% endif %}
  <h2>{% translate "Price" %}</h2>
{% endblock %}

{% block notes %}
  {% if business.has_reduced_rate %}{% blocktranslate with tax=business.tax_label|pdf_text %}{{ tax }} on the package is charged at the reduced rate for catering.{% endblocktranslate %}{% endif %}
{% endblock %}
