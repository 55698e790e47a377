{% load i18n kitchen tureen %}
{% if shifts %}
<h2>{% translate "Staff" %}</h2>
<table class="rows">
  {% for shift in shifts %}
  <tr>
    <td>{% if shift.user %}<strong>{{ shift.user.name|isolate }}</strong>{% else %}<span class="badge">{% translate "Unassigned" context "shift" %}</span>{% endif %}</td>
    <td>{{ shift.duty|isolate }}</td>
    <td class="end"><span class="muted small">{{ shift.start|date_unless_service_day:event }}</span> {{ shift.start|local_time:business }} – {{ shift.end|local_time:business }}</td>
  </tr>
  {% endfor %}
</table>
{% endif %}
