{% load i18n kitchen pdf tureen %}
<h2>{% translate "Timeline" %}</h2>
<table class="rows">
  {% for step in timeline %}
  <tr{% if step.is_service %} class="service"{% endif %}>
    <td class="medium-column"><strong>{{ step.start_at|local_time:business }}</strong> <span class="muted small">{% date_unless_service_day step.start_at event business %}</span></td>
    <td>{% if step.is_service %}{% translate "Service" context "food is served" %}{% else %}{{ step.title|pdf_text }}{% endif %}</td>
    <td class="tick-column"><div class="tick"></div></td>
  </tr>
  {% endfor %}
</table>
