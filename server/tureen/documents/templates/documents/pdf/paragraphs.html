{% load pdf %}
{# Context: `text`. Each line is isolated separately, so that lines in different scripts keep their order. #}
{% for line in text.splitlines %}{% if line.strip %}<p class="remark multiline">{{ line|pdf_text }}</p>{% endif %}{% endfor %}
