{% load i18n kitchen tureen %}
<div class="panel" style="margin-bottom: 6pt; break-after: avoid">
  <table>
    <tr>
      <td>
        <div class="panel-title">
          {{ event.title|isolate }}
          {% if event|is_unconfirmed %}<span class="badge">{% translate "Not confirmed" %}</span>{% endif %}
          {% if event.status == "cancelled" %}<span class="badge risk">{% translate "Cancelled" %}</span>{% endif %}
        </div>
        <div class="muted">{{ event.service_at|date_time:business }}{% if event.venue %} · {{ event.venue|isolate }}{% endif %}</div>
      </td>
      <td class="end narrow-column">
        <div class="figure">{{ event.headcount|number:business }}</div>
        <div class="muted small">{% translate "Guests" %}</div>
      </td>
    </tr>
  </table>
</div>
