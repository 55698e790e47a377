{% load i18n tureen %}{% get_current_language_bidi as is_rtl %}<!doctype html>
{# Context: `title`, `reference`, `business` (name, contact_email) and `logo_uri`, a data URI or an empty string. #}
<html lang="{% get_active_language %}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="author" content="{{ business.name }}">
  <title>{{ title }} {{ reference }}</title>
</head>
<body>
  <div class="footer-text">{{ business.name|isolate }}{% block footer %}{% endblock %}</div>
  <div class="footer-page">{% if reference %}{{ reference|isolate }} · {% endif %}<bdi dir="ltr" class="page-number"></bdi></div>
  <table class="letterhead">
    <tr>
      <td class="logo-cell">
        {% if logo_uri %}<img class="logo" src="{{ logo_uri }}" alt="">{% else %}<div class="monogram">{{ business.name|initials }}</div>{% endif %}
      </td>
      <td class="sender">
        <div class="business-name">{{ business.name|isolate }}</div>
        <div class="muted">{{ business.contact_email|isolate }}</div>
      </td>
      <td class="end">
        <h1>{{ title }}</h1>
        <div class="reference">{{ reference|isolate }}</div>
      </td>
    </tr>
  </table>
  {% block content %}{% endblock %}
</body>
</html>
