{% load i18n tureen %}
<form method="post" class="stack rsvp-form">
  {% csrf_token %}
  {% if form.errors %}
    <p class="notice danger" role="alert">{% icon "circle-alert" %} {% if form.non_field_errors %}{{ form.non_field_errors.0 }}{% else %}{% translate "Your answer hasn’t been sent yet. Check the highlighted fields." %}{% endif %}</p>
  {% endif %}
  {% if guest %}
    <h2>{% blocktranslate with name=guest.name|isolate %}Invitation for {{ name }}{% endblocktranslate %}</h2>
  {% else %}
    <div>
      <h2>{% translate "Reply to the invitation" %}</h2>
      <p class="small muted">{% translate "Send one answer for each person." %}</p>
    </div>
    {{ form.submission_key }}
    {{ form.name.as_field_group }}
    {{ form.email.as_field_group }}
  {% endif %}
  <fieldset>
    <legend>{{ form.rsvp.label }}</legend>
    <div class="choices">
      {% for radio in form.rsvp %}<label class="choice">{{ radio.tag }}<span>{{ radio.choice_label }}</span></label>{% endfor %}
    </div>
    {{ form.rsvp.errors }}
  </fieldset>
  <div class="stack attendee-fields">
    {% if menu.meals %}
      <fieldset{% if form.meal.errors %} aria-describedby="id_meal_error"{% endif %}>
        <legend>{{ form.meal.label }}</legend>
        <div class="meals">
          {{ form.meal.errors }}
          {% for dish in menu.meals %}
            <label class="card meal">
              <span class="dish">{% include "guests/rsvp_dish.html" %}</span>
              <input type="radio" name="meal" value="{{ dish.recipe_id }}"{% if form.meal.value == dish.recipe_id|stringformat:"s" %} checked{% endif %}>
            </label>
          {% endfor %}
          <label class="card meal">
            <span class="muted">{% translate "I’ll decide later" %}</span>
            <input type="radio" name="meal" value="undecided"{% if form.meal.value == "undecided" %} checked{% endif %}>
          </label>
        </div>
      </fieldset>
    {% endif %}
    {{ form.dietary.as_field_group }}
    {% if menu.other_dishes %}
      <section class="card stack">
        <h2>{% translate "Served to everyone" %}</h2>
        {% for dish in menu.other_dishes %}<hr><div class="dish">{% include "guests/rsvp_dish.html" %}</div>{% endfor %}
      </section>
    {% endif %}
    <p class="small muted">{% translate "Any dish may contain traces of other allergens, so please tell us about every allergy." %}</p>
  </div>
  {# Not in a sticky bar, so that nobody can send the form without passing the allergy field. #}
  <button class="button" type="submit">{% translate "Send my answer" %}</button>
</form>
