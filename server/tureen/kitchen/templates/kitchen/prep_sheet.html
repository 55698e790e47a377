{% extends "kitchen/base.html" %}
{% load i18n tureen %}
{% block sheet %}
{% if is_split %}
<style>
  /* A part does not know the total number of pages. */
  .page-number::after { content: counter(page); }
  @page :first { counter-reset: page {{ first_page_number|stringformat:"d" }}; }
  {% if first_page_number > 1 %}.letterhead { display: none; }{% endif %}
</style>
{% endif %}
{% for start_date, recipes in days %}
<table class="rows">
  <col class="tick-column"><col style="width: 52pt"><col><col style="width: 96pt"><col class="narrow-column">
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
{% empty %}
{% if not is_split %}<p class="muted">{% translate "There is no prep in the next seven days." %}</p>{% endif %}
{% endfor %}
{% if briefings %}<h2>{% translate "Dietary alerts" %}</h2>{% endif %}
{% for briefing in briefings %}
{% include "kitchen/parts/event_panel.html" with event=briefing.event %}
{% include "kitchen/parts/dietary_notes.html" %}
{% endfor %}
{% endblock %}
