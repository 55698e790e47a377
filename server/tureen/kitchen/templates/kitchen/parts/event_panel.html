{% load i18n pdf tureen %}
<section class="event-heading">
  <div class="columns panel">
    <div class="column subject">
      <p class="panel-title">
        {{ event.title|pdf_text }}
        {% if event.is_unconfirmed %}<span class="badge">{% translate "Not confirmed" %}</span>{% endif %}
        {% if event.is_cancelled %}<span class="badge risk">{% translate "Cancelled" %}</span>{% endif %}
      </p>
      <p>{{ event.service_at|date_time:business }}{% if event.venue %} · {{ event.venue|pdf_text }}{% endif %}</p>
    </div>
    <div class="column headline">
      <p class="figure">{{ event.headcount|number:business }}</p>
      <p>{% translate "Guests" %}</p>
    </div>
  </div>
</section>
