{% extends "accounts/base.html" %}{% load i18n %}
{% block title %}{% translate "Choose a new password" %}{% endblock %}
{% block header %}
  <h1>{% translate "Choose a new password" %}</h1>
  <p>{% translate "This signs you out on all your devices." %}</p>
{% endblock %}
{% block content %}{% include "accounts/password_form.html" with submit_label=_("Save the password") %}{% endblock %}
