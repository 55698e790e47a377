{% extends "web/base.html" %}{% load i18n tureen %}
{% block title %}{% translate "No menus to order right now" %}{% endblock %}
{% block content %}
  {% if has_answers %}<p class="notice warning" role="alert">{% icon "circle-alert" 18 %} {% translate "That package is no longer offered, so your request wasn’t sent." %}</p>{% endif %}
  <section class="outcome">
    <span class="outcome-icon neutral">{% icon "utensils" 28 %}</span>
    <h1>{% translate "No menus to order right now" %}</h1>
    <p class="muted">{% translate "Check back soon, or get in touch to talk about your event." %}</p>
    {% if business.contact_email %}<a class="button secondary" href="mailto:{{ business.contact_email|urlencode:'@' }}">{% icon "mail" %} {{ business.contact_email|isolate }}</a>{% endif %}
    {% if business.contact_phone %}<a class="button plain" href="tel:{{ business.contact_phone|cut:' '|urlencode:'+' }}">{% icon "phone" 16 %} {{ business.contact_phone|isolate }}</a>{% endif %}
  </section>
{% endblock %}
