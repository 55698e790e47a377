{% extends "web/base.html" %}
{% block header %}<h1>{{ title }}</h1>{% endblock %}
{% block content %}
  <form method="post" class="card stack">
    {% csrf_token %}
    <p class="muted">This page replaces the provider’s sign-in during development. A new name creates empty books.</p>
    {% for field in form %}{{ field.as_field_group }}{% endfor %}
    <button class="button">Allow access</button>
    <button class="button plain" name="deny" formnovalidate>Cancel</button>
  </form>
{% endblock %}
