{% extends "web/base.html" %}{% load i18n static tureen %}
{# Without `guest` in the context, this is the event's shared link. #}
{% block head %}<link rel="stylesheet" href="{% static 'guests/rsvp.css' %}">{% endblock %}
{% block header %}
  <div class="event-heading">
    <h1>{{ event.title|isolate }}</h1>
    <p>{{ event.service_at|date_time:business }}{% if event.venue %} · {{ event.venue|isolate }}{% endif %}</p>
  </div>
{% endblock %}
{% block content %}
  {% if guest and guest.rsvp != "invited" and not form.is_bound %}
    {% include "guests/rsvp_summary.html" %}
    <details class="change-answer">
      <summary class="button secondary">{% icon "pencil" 16 %} {% translate "Change your answer" %}</summary>
      {% include "guests/rsvp_form.html" %}
    </details>
    <section class="card stack">
      <h2>{% translate "Keep your personal link" %}</h2>
      <a class="personal-link" href="{{ guest.rsvp_url }}" dir="ltr">{{ guest.rsvp_url }}</a>
      <p class="small muted">{% translate "This link is personal. Anyone who has it can see and change your answer." %}</p>
    </section>
  {% else %}
    {% include "guests/rsvp_form.html" %}
  {% endif %}
{% endblock %}
