{% extends "accounts/base.html" %}{% load i18n tureen %}
{% block title %}{% translate "Accept the invitation" %}{% endblock %}
{% block header %}
  <h1>{% blocktranslate with business=business.name|isolate %}Join {{ business }} on Tureen{% endblocktranslate %}</h1>
  <p>{% translate "Choose the password that you’ll use in the app." %}</p>
{% endblock %}
{% block content %}{% include "accounts/password_form.html" with submit_label=_("Accept the invitation") %}{% endblock %}
