{% extends "kitchen/base.html" %}
{% load i18n tureen %}
{% block footer %} · {{ event.title|isolate }}{% endblock %}
{% block sheet %}
<table style="table-layout: fixed">
  <tr>
    <td><div class="label">{% translate "Client" %}</div><strong>{{ event.client.name|isolate }}</strong></td>
    <td><div class="label">{% translate "Venue" %}</div><strong>{{ event.venue|default:"–"|isolate }}</strong></td>
    <td><div class="label">{% translate "Kitchen" %}</div><strong>{{ event.location.name|isolate }}</strong></td>
  </tr>
</table>
{% include "kitchen/parts/event_panel.html" %}
{% include "kitchen/parts/menu.html" %}
<h2>{% translate "Dietary alerts" %}</h2>
{% include "kitchen/parts/dietary_notes.html" %}
{% include "kitchen/parts/timeline.html" %}
{% include "kitchen/parts/staff.html" %}
{% endblock %}
