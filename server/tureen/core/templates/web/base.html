{% load i18n static tureen %}{% get_current_language_bidi as is_rtl %}{% get_active_language as active_language %}<!doctype html>
{# With `business` in the context the page carries the caterer's name and logo; without it, Tureen's. #}
<html lang="{{ active_language }}" dir="{{ is_rtl|yesno:'rtl,ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="theme-color" content="#0C4A38">
  {% block robots %}<meta name="robots" content="noindex">{% endblock %}
  <title>{% block title %}{{ title }}{% endblock %} · {{ business.name|default:"Tureen" }}</title>
  <link rel="icon" href="{% static 'web/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'web/tokens.css' %}">
  <link rel="stylesheet" href="{% static 'web/layout.css' %}">
  <link rel="stylesheet" href="{% static 'web/controls.css' %}">
  {% block head %}{% endblock %}
</head>
<body>
  <header class="page-header">
    <div class="container stack">
      <div class="brand">
        {% if not business %}
          <img class="brand-logo" src="{% static 'web/logo.svg' %}" alt="" width="44" height="44">
        {% elif business.logo_id %}
          <img class="brand-logo" src="{% url 'public_media' business.logo_id %}" alt="" width="44" height="44">
        {% else %}
          <span class="brand-logo" aria-hidden="true">{{ business.name|initials }}</span>
        {% endif %}
        <div>
          <div class="brand-name">{{ business.name|default:"Tureen"|isolate }}</div>
          <div class="small">{% if business %}{{ business.city|isolate }}{% else %}{% translate "Orders, prep and profit" %}{% endif %}</div>
        </div>
      </div>
      {% block header %}{% endblock %}
    </div>
  </header>
  <main class="container stack">{% block content %}{% endblock %}</main>
  <footer class="container page-footer">
    {% get_language_choices as language_choices %}
    <details class="language-switcher">
      <summary>{% icon "globe" 16 %} {% translate "Language" %}</summary>
      <ul>
        {% for language, name in language_choices %}
          <li><a href="?lang={{ language }}" lang="{{ language }}" hreflang="{{ language }}"{% if language == active_language %} aria-current="true"{% endif %}>{{ name }}</a></li>
        {% endfor %}
      </ul>
    </details>
  </footer>
</body>
</html>
