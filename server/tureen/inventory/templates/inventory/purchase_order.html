{% extends "documents/pdf/priced_document.html" %}{% load i18n pdf tureen %}
{% block parties %}
  <div class="column party half">
    {% include "documents/pdf/party.html" with label=_("Ordered by") party=business %}
    <p>{{ business.contact_phone|pdf_text }}</p>
  </div>
  <div class="column party half">
    {% if order.supplier %}<p class="label">{% translate "Supplier" %}</p><p class="party-name">{{ order.supplier|pdf_text }}</p>{% endif %}
  </div>
{% endblock %}

{% block subject %}
  <p class="label">{% translate "Deliver to" %}</p>
  <p class="panel-title">{{ order.location.name|pdf_text }}</p>
  {% for line in order.location.address.splitlines %}<p>{{ line|pdf_text }}</p>{% endfor %}
{% endblock %}

{% block headline %}
  <p class="label">{% translate "Order date" %}</p>
  <p class="panel-title">{{ order_date|local_date:business }}</p>
{% endblock %}

{% block introduction %}{% include "documents/pdf/paragraphs.html" with text=order.note %}{% endblock %}
