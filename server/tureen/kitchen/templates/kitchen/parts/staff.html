{% load i18n kitchen pdf tureen %}
{% if shifts %}
<h2>{% translate "Staff" %}</h2>
<table class="rows">
  {% for shift in shifts %}
  <tr>
    <td>{% if shift.user_name is not None %}<strong>{{ shift.user_name|pdf_text }}</strong>{% else %}<span class="badge">{% translate "Unassigned" context "shift" %}</span>{% endif %}</td>
    <td>{{ shift.duty|pdf_text }}</td>
    <td class="end"><span class="muted small">{% date_unless_service_day shift.start event business %}</span> {{ shift.start|local_time:business }} – {{ shift.end|local_time:business }}</td>
  </tr>
  {% endfor %}
</table>
{% endif %}
