{% extends "orders/step.html" %}{% load i18n tureen %}
{% block title %}{% translate "Venue and contact" %}{% endblock %}
{% block heading %}<h1 class="step-heading">{% translate "Venue and contact" %}</h1>{% endblock %}
{% block fields %}
  {{ form.venue.as_field_group }}
  <div class="contact-fields">
    {{ form.contact_name.as_field_group }}
    {{ form.contact_email.as_field_group }}
    {{ form.contact_phone.as_field_group }}
    {{ form.language.as_field_group }}
  </div>
  <section class="card stack">
    <h2>{% translate "Your request" %}</h2>
    {% include "orders/request_summary.html" with answers=form.answers %}
  </section>
  <p class="notice success">{% icon "shield-check" 18 %} {% translate "Sending a request doesn’t book or charge anything." %}</p>
{% endblock %}
{% block action %}{% translate "Send request" %}{% endblock %}
