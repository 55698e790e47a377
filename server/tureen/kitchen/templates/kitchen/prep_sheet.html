{% extends "kitchen/base.html" %}
{% load i18n tureen %}
{% block sheet %}
{% for start_date, recipes in days %}
<h2>{{ start_date|weekday_date:business }}</h2>
<table class="rows">
  <thead>
    <tr>
      <th class="tick-column"></th>
      <th style="width: 46pt">{% translate "Start" context "time" %}</th>
      <th>{% translate "Dish" %}</th>
      <th style="width: 90pt">{% translate "Allergens" %}</th>
      <th class="end narrow-column">{% translate "Portions" %}</th>
    </tr>
  </thead>
  {% regroup recipes by planned.task.get_station_display as stations %}
  {% for station, station_recipes in stations %}
  <tr style="break-after: avoid"><td colspan="5" class="label" style="background: #f3f8f8; padding: 3pt">{{ station }}</td></tr>
  {% for recipe in station_recipes %}
  {% include "kitchen/parts/prep_task.html" with task=recipe.planned.task dish=recipe.planned.dish %}
  {% endfor %}
  {% endfor %}
</table>
{% empty %}
<p class="muted">{% translate "There is no prep in the next seven days." %}</p>
{% endfor %}
{% if briefings %}<h2>{% translate "Dietary alerts" %}</h2>{% endif %}
{% for briefing in briefings %}
{% include "kitchen/parts/event_panel.html" with event=briefing.event %}
{% include "kitchen/parts/dietary_notes.html" %}
{% endfor %}
{% endblock %}
