{% extends "accounts/base.html" %}{% load i18n tureen %}
{% block title %}{% translate "Sign up" %}{% endblock %}
{% block header %}{% include "accounts/sign_up_header.html" with step=3 %}{% endblock %}
{% block content %}
  <h2>{{ business_name|isolate }}</h2>
  {% include "accounts/password_form.html" with submit_label=_("Create my account") %}
  <a class="button plain" href="{% url 'sign_up' %}">{% translate "Not your business? Start again" %}</a>
{% endblock %}
