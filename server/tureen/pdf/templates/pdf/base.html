{% load i18n pdf tureen %}{% get_current_language_bidi as is_rtl %}<!doctype html>
{# Context: `title`, `reference`, `business` (name, contact_email) and `logo_uri`, a data URI or an empty string. #}
<html class="{% block page_class %}{% endblock %}" lang="{% get_active_language %}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
<head>
  <meta name="author" content="{{ business.name }}">
  <title>{{ title }} {{ reference }}</title>
</head>
{# A footer is a plain string, so the characters U+2068 and U+2069 isolate the direction of its values. #}
<body
  data-footer="&#x2068;{{ business.name }}&#x2069;{% block footer %}{% endblock %}"
  data-reference="{% block footer_reference %}{% if reference %}&#x2068;{{ reference }}&#x2069; · {% endif %}{% endblock %}"
>
  {% split_point %}
  <section>
    <div class="columns letterhead">
      {% if logo_uri %}<img class="column logo" src="{{ logo_uri }}" alt="">{% else %}<div class="column monogram">{{ business.name|initials }}</div>{% endif %}
      <div class="column sender"><p class="business-name">{{ business.name|pdf_text }}</p>{{ business.contact_email|pdf_text }}</div>
      <div class="column heading"><h1{% if title|length > 15 %} class="long-title"{% endif %}>{{ title }}</h1>{{ reference|pdf_text }}</div>
    </div>
  </section>
  {% block content %}{% endblock %}
</body>
</html>
