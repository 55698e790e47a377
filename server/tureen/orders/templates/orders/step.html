{% extends "web/base.html" %}{% load i18n static tureen %}
{% block robots %}{% endblock %}
{% block head %}
  <meta name="description" content="{% translate 'Request a quote. No account, no card.' %}">
  <link rel="stylesheet" href="{% static 'orders/order_form.css' %}">
  <script src="{% static 'orders/order_form.js' %}" type="module"></script>
{% endblock %}
{% block content %}
  <form id="order-form" class="stack" method="post" action="{% url 'order_page' business.order_slug %}" data-step="{{ step_number }}" novalidate>
    {% csrf_token %}
    <input type="hidden" name="form_id" value="{{ form_id }}">
    {% for name, value in hidden_answers %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    <div class="row">
      {% block heading %}{% endblock %}
      <p class="step-count small muted">{% blocktranslate with step_count=3 %}Step {{ step_number }} of {{ step_count }}{% endblocktranslate %}</p>
    </div>
    <div class="progress">{% for segment in "123" %}<span{% if forloop.counter <= step_number %} class="reached"{% endif %}></span>{% endfor %}</div>
    {% firstof refusal form.package_id.errors.0 form.price_per_head.errors.0 as notice %}
    {% if notice %}
      <p class="notice warning" role="alert">{% icon "circle-alert" 18 %} {{ notice }}</p>
    {% elif form.errors %}
      <p class="notice danger" role="alert">{% icon "circle-alert" 18 %} {% translate "Check the highlighted answers." %}</p>
    {% endif %}
    {% block fields %}{% endblock %}
    {# Enter presses the first button, so Back comes after this one and the stylesheet moves it up. #}
    <div class="sticky-bar">
      {% if step_number > 1 %}
        <div id="running-total" aria-live="polite" data-url="{% url 'order_total' business.order_slug %}?package_id={{ package.id }}">{% include "orders/running_total.html" %}</div>
      {% endif %}
      <button class="button" name="step" value="{{ step_number|add:1 }}">{% block action %}{% translate "Continue" %}{% endblock %}</button>
    </div>
    {% if step_number > 1 %}
      <button class="button plain mirrored back-button" name="step" value="{{ step_number|add:-1 }}">{% icon "chevron-left" 16 %} {% translate "Back" %}</button>
    {% endif %}
  </form>
{% endblock %}
