{% extends "accounts/base.html" %}{% load i18n %}
{% block title %}{% translate "Reset your password" %}{% endblock %}
{% block header %}
  <h1>{% translate "Reset your password" %}</h1>
  <p>{% translate "Enter the address that you sign in with." %}</p>
{% endblock %}
{% block content %}
  <form class="card stack" method="post">
    {% csrf_token %}
    {{ form.email.as_field_group }}
    <button class="button">{% translate "Email me a link" %}</button>
  </form>
  <a class="button plain" href="tureen://">{% translate "Open the app" %}</a>
{% endblock %}
