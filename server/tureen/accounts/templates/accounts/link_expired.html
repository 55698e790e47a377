{% extends "accounts/base.html" %}{% load i18n tureen %}
{% block content %}
  <section class="outcome">
    <span class="outcome-icon neutral">{% icon "clock" 28 %}</span>
    <h1>{{ title }}</h1>
    <p class="muted">{% translate "It has expired or was already used. If you’ve chosen your password, sign in with it in the app." %}</p>
    {% if view.purpose == "invitation" %}
      <p class="muted">{% translate "Otherwise, ask the person who invited you to send the invitation again." %}</p>
    {% else %}
      <a class="button" href="{% url view.purpose.value %}">{% translate "Start again" %}</a>
    {% endif %}
    <a class="button plain" href="tureen://">{% translate "Open the app" %}</a>
  </section>
{% endblock %}
