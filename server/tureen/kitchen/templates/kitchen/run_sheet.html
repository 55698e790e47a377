{% extends "pdf/base.html" %}{% load i18n pdf %}
{% block footer %} · &#x2068;{{ event.title }}&#x2069;{% endblock %}
{% block content %}
{% include "kitchen/parts/event_panel.html" %}
{% include "kitchen/parts/timeline.html" %}
<h2>{% translate "Dietary alerts" %}</h2>
{% include "guests/note_groups.html" %}
{% for name in unverified_dish_names %}
<p class="remark"><span class="badge">{% translate "Allergens not verified" %}</span> {{ name|pdf_text }}</p>
{% endfor %}
{% include "kitchen/parts/staff.html" %}
{% endblock %}
