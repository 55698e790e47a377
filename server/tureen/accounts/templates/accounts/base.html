{% extends "web/base.html" %}{% load static %}
{% block head %}<link rel="stylesheet" href="{% static 'accounts/accounts.css' %}">{% endblock %}
