{% extends "pdf/base.html" %}{% load i18n pdf tureen %}
{% block content %}
{% for start_date, day_recipes in days %}{% for recipes in day_recipes|batches:50 %}
<table class="rows">
  <col class="tick-column"><col class="start-column"><col><col class="allergen-column"><col class="narrow-column">
  <thead>
    {# The day is in the table's header, which repeats on every page. #}
    <tr><td colspan="5" class="day panel-title">{{ start_date|weekday_date:business }}</td></tr>
    <tr>
      <th></th>
      <th>{% translate "Start" context "time" %}</th>
      <th>{% translate "Dish" %}</th>
      <th>{% translate "Allergens" %}</th>
      <th class="end">{% translate "Portions" %}</th>
    </tr>
  </thead>
  {% regroup recipes by planned.task.get_station_display as stations %}
  {% for station, station_recipes in stations %}
  <tr class="station"><td colspan="5" class="label">{{ station }}</td></tr>
  {% for recipe in station_recipes %}
  {% include "kitchen/parts/prep_task.html" with task=recipe.planned.task dish=recipe.planned.dish %}
  {% endfor %}
  {% endfor %}
</table>
{% split_point %}
{% endfor %}{% empty %}
<p class="muted">{% translate "There is no prep in the next seven days." %}</p>
{% endfor %}
{% if event_notes %}<h2>{% translate "Dietary alerts" %}</h2>{% endif %}
{% for event, note_groups in event_notes %}
{% include "kitchen/parts/event_panel.html" %}
{% include "guests/note_groups.html" %}
{% endfor %}
{% endblock %}
