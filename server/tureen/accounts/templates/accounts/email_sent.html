{% extends "accounts/base.html" %}{% load i18n tureen %}
{% block title %}{% translate "Check your email" %}{% endblock %}
{% block content %}
  <section class="outcome">
    <span class="outcome-icon accent">{% icon "mail" 28 %}</span>
    <h1>{% translate "Check your email" %}</h1>
    <p class="muted">{{ message }}</p>
    <strong>{{ email|isolate }}</strong>
    <p class="small muted">{% translate "Nothing after a few minutes? Look in your spam folder." %}</p>
    <a class="button secondary" href="{{ request.path }}">{% translate "Start again" %}</a>
  </section>
{% endblock %}
