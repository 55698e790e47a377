{% extends "accounts/base.html" %}{% load i18n tureen %}
{% block title %}{% translate "You’re ready to sign in" %}{% endblock %}
{% block content %}
  <section class="outcome">
    <span class="outcome-icon success">{% icon "check" 28 %}</span>
    <h1>{% translate "You’re ready to sign in" %}</h1>
    <p class="muted">{% translate "Open Tureen on your phone, and sign in with your new password and this address:" %}</p>
    <strong>{{ link.email|isolate }}</strong>
    <a class="button" href="tureen://">{% translate "Open the app" %}</a>
  </section>
{% endblock %}
