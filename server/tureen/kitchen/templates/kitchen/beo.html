{% extends "pdf/base.html" %}{% load i18n pdf %}
{% block footer %} · &#x2068;{{ event.title }}&#x2069;{% endblock %}
{% block content %}
<section>
  <div class="columns">
    <div class="column party"><p class="label">{% translate "Client" %}</p><p class="party-name">{{ client_name|pdf_text }}</p></div>
    <div class="column party"><p class="label">{% translate "Venue" %}</p><p class="party-name">{{ event.venue|default:"–"|pdf_text }}</p></div>
    <div class="column party"><p class="label">{% translate "Kitchen" %}</p><p class="party-name">{{ location_name|pdf_text }}</p></div>
  </div>
</section>
{% include "kitchen/parts/event_panel.html" %}
{% include "kitchen/parts/menu.html" %}
<h2>{% translate "Dietary alerts" %}</h2>
{% include "guests/note_groups.html" %}
{% include "kitchen/parts/timeline.html" %}
{% include "kitchen/parts/staff.html" %}
{% endblock %}
