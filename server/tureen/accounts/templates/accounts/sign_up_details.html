{% extends "accounts/base.html" %}{% load i18n tureen %}
{% block title %}{% translate "Sign up" %}{% endblock %}
{% block header %}{% include "accounts/sign_up_header.html" with step=2 %}{% endblock %}
{% block content %}
  <form class="stack" method="post">
    {% csrf_token %}
    {% if owner_form.errors or business_form.errors %}
      <p class="notice danger" role="alert">{% icon "circle-alert" 16 %}{% translate "Check the highlighted fields." %}</p>
    {% endif %}
    <section class="card stack">
      <h2>{% translate "Your business" %}</h2>
      {{ business_form.name.as_field_group }}
      {{ owner_form.owner_name.as_field_group }}
      {{ owner_form.email.as_field_group }}
    </section>
    <section class="card stack">
      <div class="row">
        <h2>{{ country|country_name }}</h2>
        <a class="button plain" href="{% url 'sign_up' %}">{% translate "Change country" %}</a>
      </div>
      {% if business_form.initial.reduced_tax_rate is None %}
        <p class="notice warning">{% icon "circle-alert" 16 %}{% translate "We have no single rate to suggest here. Enter the rates that you charge, or 0 if you charge no tax." %}</p>
      {% else %}
        <p class="notice info">{% icon "info" 16 %}{% translate "These are suggestions. Check that they apply to your business. You can change them later in Settings." %}</p>
      {% endif %}
      <div class="columns">{{ business_form.reduced_tax_rate.as_field_group }}{{ business_form.standard_tax_rate.as_field_group }}</div>
      <div class="columns">{{ business_form.tax_label.as_field_group }}{{ business_form.registration_label.as_field_group }}</div>
      {{ business_form.tax_reg_no.as_field_group }}
      {{ business_form.currency.as_field_group }}
      {{ business_form.time_zone.as_field_group }}
    </section>
    <button class="button">{% translate "Confirm and continue" %}</button>
    <p class="small muted centered">{% translate "Next, we’ll email you a link to choose your password." %}</p>
  </form>
{% endblock %}
