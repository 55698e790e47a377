{% extends "orders/step.html" %}{% load i18n tureen %}
{% block title %}{% translate "Tell us about your event" %}{% endblock %}
{% block header %}
  <div>
    <h1>{% translate "Tell us about your event" %}</h1>
    <p>{% translate "Request a quote. No account, no card." %}</p>
  </div>
{% endblock %}
{% block heading %}<h2 id="packages-heading">{% translate "Choose a package" %}</h2>{% endblock %}
{% block fields %}
  <fieldset class="stack" aria-labelledby="packages-heading">
    {% for offer in offers %}
      <div class="card package">
        <label class="package-option">
          {% if offer.package.photo_id %}
            <img class="package-tile" src="{% url 'public_media' offer.package.photo_id %}" alt="" loading="lazy">
          {% else %}
            <span class="package-tile {{ offer.package.icon }}"><span class="plate">{% icon offer.package.icon 30 %}</span></span>
          {% endif %}
          <span class="package-text">
            <strong class="package-name">{{ offer.package.name|isolate }}</strong>
            <span class="small muted multiline">{{ offer.package.description|isolate }}</span>
            <span class="package-price small muted">
              <span>{% blocktranslate with price=offer.package.price_per_head|money:business %}<b>{{ price }}</b> per head{% endblocktranslate %}</span>
              {% if offer.package.min_guests > 1 %}
                <span>{% blocktranslate count count=offer.package.min_guests %}Min. {{ count }} guest{% plural %}Min. {{ count }} guests{% endblocktranslate %}</span>
              {% endif %}
            </span>
          </span>
          <input type="radio" name="package_id" value="{{ offer.package.id }}"{% if offer.package == package or forloop.first and not package %} checked{% endif %}>
        </label>
        <details class="package-menu small">
          <summary>{% translate "Dishes and allergens" %} {% icon "chevron-down" 16 %}</summary>
          {% for course in offer.courses %}
            <h3 class="row course-heading">{% include "orders/course_heading.html" %}</h3>
            <ul class="dish-list">{% for dish in course.dishes %}<li>{% include "orders/dish.html" %}</li>{% endfor %}</ul>
          {% endfor %}
        </details>
      </div>
    {% endfor %}
  </fieldset>
  <p class="small muted centered">{% blocktranslate with tax=business.tax_label rate=business.reduced_tax_rate|percent:business %}Prices are before {{ tax }} at {{ rate }}.{% endblocktranslate %}</p>
{% endblock %}
