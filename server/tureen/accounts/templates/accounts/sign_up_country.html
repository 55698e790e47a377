{% extends "accounts/base.html" %}{% load i18n tureen %}
{% block title %}{% translate "Sign up" %}{% endblock %}
{% block header %}{% include "accounts/sign_up_header.html" with step=1 %}{% endblock %}
{% block content %}
  <form class="card stack" method="get">
    <h2>{% translate "Where is your business based?" %}</h2>
    {{ form.country.as_field_group }}
    <button class="button">{% translate "Continue" %}</button>
  </form>
  <ul class="benefits stack">
    <li>{% icon "link" %}{% translate "Take requests through one link, and approve each one yourself." %}</li>
    <li>{% icon "chart-pie" %}{% translate "See an event’s profit before you send the quote." %}</li>
    <li>{% icon "chef-hat" %}{% translate "Give your crew a prep plan that shows no prices." %}</li>
  </ul>
  <a class="button plain" href="tureen://">{% translate "Already have an account? Open the app" %}</a>
{% endblock %}
