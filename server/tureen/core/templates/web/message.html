{% extends "web/base.html" %}{% load tureen %}
{# Context: `icon`, `title`, `message`, and optionally `tone`, and `link_url` with `link_label`. #}
{% block content %}
  <section class="outcome">
    <span class="outcome-icon {{ tone|default:'neutral' }}">{% icon icon 28 %}</span>
    <h1>{{ title }}</h1>
    <p class="muted">{{ message }}</p>
    {% if link_url %}<a class="button" href="{{ link_url }}">{{ link_label }}</a>{% endif %}
  </section>
{% endblock %}
