{% extends "documents/pdf/quote.html" %}
{% block introduction %}{% include "documents/pdf/paragraphs.html" with text=note %}{{ block.super }}{% endblock %}
