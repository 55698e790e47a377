{% extends "web/base.html" %}{% load i18n static tureen %}
{% block title %}{% blocktranslate with number=quote_request.number %}Request {{ number }}{% endblocktranslate %}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'orders/confirmation.css' %}">{% endblock %}
{% block content %}
  <section class="outcome">
    {% if quote_request.status == "pending" %}
      <span class="outcome-icon accent">{% icon "hourglass" 28 %}</span>
      <h1>{% translate "Sent and pending approval" %}</h1>
      <p class="muted">{% blocktranslate with email=quote_request.contact_email|isolate %}We’ll reply to {{ email }}{% endblocktranslate %}</p>
    {% elif quote_request.status == "approved" %}
      <span class="outcome-icon success">{% icon "check" 28 %}</span>
      <h1>{% blocktranslate with number=quote_request.number|isolate %}Your request {{ number }} was approved{% endblocktranslate %}</h1>
      {% if quote_request.event.status == "draft" %}
        <p class="muted">{% blocktranslate with client=quote_request.end_client|isolate %}A proposal for {{ client }} will follow.{% endblocktranslate %}</p>
      {% else %}
        <p class="muted">{% translate "This is what you first asked for. Contact us for the current details." %}</p>
      {% endif %}
    {% else %}
      <span class="outcome-icon neutral">{% icon "calendar-x" 28 %}</span>
      <h1>{% blocktranslate with number=quote_request.number|isolate %}Your request {{ number }} was declined{% endblocktranslate %}</h1>
      <p class="muted multiline">{{ quote_request.decline_reason|isolate }}</p>
    {% endif %}
  </section>
  {% if quote_request.status == "pending" %}
    <p class="notice success">{% icon "shield-check" 18 %} {% translate "Nothing is booked or charged yet." %}</p>
  {% elif quote_request.status == "declined" %}
    <p class="notice">{% icon "shield-check" 18 %} {% translate "Nothing has been booked or charged." %}</p>
  {% endif %}
  <section class="card stack">
    <div class="row">
      <h2>{% blocktranslate with number=quote_request.number|isolate %}Request {{ number }}{% endblocktranslate %}</h2>
      {% if quote_request.status == "pending" %}<span class="badge warning">{% icon "clock" 13 %} {% translate "Pending" context "request status" %}</span>{% endif %}
    </div>
    {% include "orders/request_summary.html" with answers=quote_request totals=quote_request.totals %}
  </section>
  {% if quote_request.status == "pending" %}
    <section class="card stack">
      <h2>{% translate "What happens next" %}</h2>
      <ol class="timeline">
        <li><span class="marker complete">{% icon "check" 13 %}</span> {% translate "You sent your request" %} <small>{{ quote_request.created_at|local_time:business }}</small></li>
        <li aria-current="step"><span class="marker accent">{% icon "clock" 13 %}</span> {% translate "We check the date and menu" %} <small>{% translate "Now" %}</small></li>
        <li><span class="marker upcoming"></span> {% translate "You get a proposal and contract" %}</li>
        <li><span class="marker upcoming"></span> {% if business.deposit_percent %}{% translate "You sign, then pay a deposit" %}{% else %}{% translate "You sign to confirm the booking" %}{% endif %}</li>
      </ol>
    </section>
  {% elif quote_request.status == "declined" %}
    <a class="button" href="{% url 'order_page' business.order_slug %}">{% translate "Send another request" %}</a>
  {% endif %}
  {% include "web/contact.html" %}
{% endblock %}
