{% extends "kitchen/base.html" %}
{% load i18n tureen %}
{% block footer %} · {{ event.title|isolate }}{% endblock %}
{% block sheet %}
{% include "kitchen/parts/event_panel.html" %}
{% include "kitchen/parts/timeline.html" %}
<h2>{% translate "Dietary alerts" %}</h2>
{% include "kitchen/parts/dietary_notes.html" %}
{% for dish in briefing.dishes %}{% if not dish.allergens_verified %}
<p style="margin-top: 6pt"><span class="badge">{% translate "Allergens not verified" %}</span> {{ dish.recipe.name|isolate }}</p>
{% endif %}{% endfor %}
{% include "kitchen/parts/staff.html" %}
{% endblock %}
