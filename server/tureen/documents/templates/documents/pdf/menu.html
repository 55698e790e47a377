{% load allergen_labels i18n pdf %}
<h2>{% translate "Menu" %}</h2>
<table class="rows menu">
  {% for course in courses %}
    {% for dish in course.dishes %}
      <tr{% if not forloop.last %} class="continued"{% endif %}>
        <td class="course">
          {% if forloop.first %}
            <span class="label">{{ course.name|pdf_text }}</span>
            {% if course.is_meal_choice and not forloop.last %}<span class="muted small">{% if course.name %}· {% endif %}{% translate "guest’s choice" %}</span>{% endif %}
          {% endif %}
        </td>
        <td class="strong">{{ dish.name|pdf_text }}</td>
        <td class="allergens end muted small">
          {% if dish.allergens %}<p>{% blocktranslate with allergens=dish.allergens|allergen_list %}Contains: {{ allergens }}{% endblocktranslate %}</p>{% endif %}
          {% if not dish.allergens_verified %}<p class="unverified">{% translate "Allergens not verified" %}</p>{% endif %}
        </td>
      </tr>
    {% endfor %}
  {% endfor %}
</table>
{% if event.dietary_notes %}
  <p class="remark small"><strong>{% translate "Allergies and dietary needs" %}</strong> · {{ event.dietary_notes|pdf_text }}</p>
{% endif %}
<p class="remark muted small">{% translate "Allergens come from each dish’s ingredients. Any dish may contain traces of others." %}</p>
