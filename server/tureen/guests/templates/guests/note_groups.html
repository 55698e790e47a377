{% load allergen_labels i18n pdf %}
{# Context: `note_groups`, a list of NoteGroup. #}
{% for group in note_groups %}
  <table class="note-group{% if group.allergens %} matched{% endif %}">
    {# A table's header repeats on every page. #}
    <thead>
      <tr>
        <td class="note-heading"><b>{% if group.allergens %}{{ group.allergens|allergen_list }}{% else %}{% translate "Other notes to read" %}{% endif %}</b>{% for name in group.dish_names %}&nbsp;· {{ name|pdf_text }}{% endfor %}</td>
      </tr>
    </thead>
    <tr>
      <td class="note-list">
        {% for note in group.notes %}
          <p class="note">
            {% for name in note.guest_names %}{{ name|pdf_text }}{% if not forloop.last %}, {% endif %}{% empty %}<strong>{% translate "Client’s note" %}</strong>{% endfor %}
            · {{ note.text|pdf_text }}
            {% if note.is_in_own_meal %}· <strong class="own-meal">{% blocktranslate with meal=note.meal_name|pdf_text %}In their own meal: {{ meal }}{% endblocktranslate %}</strong>
            {% elif note.meal_name %}· {% blocktranslate with meal=note.meal_name|pdf_text %}Meal: {{ meal }}{% endblocktranslate %}{% endif %}
          </p>
        {% endfor %}
      </td>
    </tr>
  </table>
  {% split_point %}
{% empty %}
  <p class="muted">{% translate "No dietary notes have been recorded." %}</p>
  {% split_point %}
{% endfor %}
