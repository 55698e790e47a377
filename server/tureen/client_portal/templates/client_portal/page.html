{% extends "web/base.html" %}{% load i18n static tureen %}
{% block title %}{{ event.title }}{% endblock %}
{% block head %}
  <link rel="stylesheet" href="{% static 'client_portal/page.css' %}">
  <link rel="stylesheet" href="{% static 'client_portal/payment.css' %}">
{% endblock %}
{% block header %}
  <div class="event-heading">
    <h1>{{ event.title|isolate }}</h1>
    <p>{% include "documents/event_details.html" %}</p>
  </div>
{% endblock %}
{% block content %}
  {% if signature_error %}<p class="notice danger" role="alert">{% icon "circle-alert" 18 %} {{ signature_error }}</p>{% endif %}
  {% if event.status == "cancelled" %}
    <p class="notice danger">{% icon "ban" 18 %} {% translate "This event has been cancelled. Your documents stay available here." %}</p>
  {% elif event.status == "confirmed" %}
    <p class="notice success">{% icon "circle-check" 18 %} {% translate "Your event is confirmed." %}</p>
  {% endif %}
  {% if contract.is_signed or contract and is_event_open or event.status == "draft" or event.status == "quoted" %}
    {% include "client_portal/contract.html" %}
  {% endif %}
  {% include "client_portal/payment_section.html" %}
  {% if documents %}{% include "client_portal/documents.html" %}{% endif %}
  {% include "web/contact.html" %}
{% endblock %}
