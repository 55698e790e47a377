{% load i18n kitchen tureen %}
<h2>{% translate "Timeline" %}</h2>
<table class="rows">
  {% for step in timeline %}
  <tr{% if step.is_service %} class="service"{% endif %}>
    <td class="medium-column"><strong>{{ step.start_at|local_time:business }}</strong> <span class="muted small">{{ step.start_at|date_unless_service_day:event }}</span></td>
    <td>{{ step.title|isolate }}</td>
    <td class="tick-column"><div class="tick"></div></td>
  </tr>
  {% endfor %}
</table>
