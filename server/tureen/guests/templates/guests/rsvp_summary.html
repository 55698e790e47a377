{% load i18n tureen %}
<section class="outcome">
  <span class="outcome-icon success">{% if guest.rsvp == "yes" %}{% icon "party-popper" 28 %}{% else %}{% icon "check" 28 %}{% endif %}</span>
  <h2>{% if guest.rsvp == "yes" %}{% translate "You’re on the list" %}{% else %}{% translate "Sorry you can’t come" %}{% endif %}</h2>
  <p class="muted">{% translate "Thank you, we have your answer." %}</p>
</section>
{% if guest.rsvp == "yes" and meal_alert.severity == "own_meal" %}
  <p class="notice danger" role="alert">{% icon "triangle-alert" %} {% translate "Your meal contains something that your note mentions. Please check your choice." %}</p>
{% endif %}
{% if guest.rsvp == "yes" and other_dishes_alert.is_match %}
  <p class="notice warning" role="alert">{% icon "triangle-alert" %} <span>{% blocktranslate with dishes=other_dishes_alert.dish_names|format_list|isolate %}Your note mentions an allergen in food that is served to everyone: {{ dishes }}.{% endblocktranslate %}</span></p>
{% endif %}
<dl class="card stack answer">
  <div><dt>{% translate "Guest" %}</dt><dd>{{ guest.name|isolate }}</dd></div>
  {% if guest.rsvp == "yes" %}
    {% if menu.meals %}
      <div><dt>{% translate "Meal" %}</dt><dd>{% if meal_alert.meal_name %}{{ meal_alert.meal_name|isolate }}{% else %}{% translate "I’ll decide later" %}{% endif %}</dd></div>
    {% endif %}
    <div><dt>{{ form.dietary.label }}</dt><dd class="multiline">{% if guest.dietary %}{{ guest.dietary|isolate }}{% else %}{% translate "None given" %}{% endif %}</dd></div>
  {% endif %}
</dl>
