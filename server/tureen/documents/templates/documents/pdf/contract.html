{% extends "documents/pdf/quote.html" %}{% load i18n %}
{% block closing %}
  <h2>{% translate "Terms" context "of a contract" %}</h2>
  {% include "documents/pdf/paragraphs.html" with text=terms|default:default_terms %}
  <div class="panel outlined">
    <p class="panel-title">{% translate "Signature" %}</p>
    <p class="muted">{% translate "This contract is signed electronically. The signature and its record are added as the last page." %}</p>
  </div>
{% endblock %}
