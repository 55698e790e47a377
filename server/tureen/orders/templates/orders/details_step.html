{% extends "orders/step.html" %}{% load i18n tureen %}
{% block title %}{% translate "Event details" %}{% endblock %}
{% block heading %}<h1 class="step-heading">{% translate "Event details" %}</h1>{% endblock %}
{% block fields %}
  <div class="schedule">
    {{ form.date.as_field_group }}
    {{ form.service_time.as_field_group }}
    {{ form.headcount.as_field_group }}
  </div>
  {% for course, field in form.list_courses %}
    {% if course.selection_count %}
      <fieldset class="course"{% if field.errors %} aria-describedby="{{ field.auto_id }}_error"{% endif %}>
        <legend class="row course-heading">{% include "orders/course_heading.html" %}</legend>
        <div class="choices">
          {% for dish in course.dishes %}
            <label class="choice">
              <input type="{% if course.selection_count == 1 %}radio{% else %}checkbox{% endif %}" name="{{ field.html_name }}" value="{{ dish.id }}"{% if dish.id|stringformat:"s" in field.value %} checked{% endif %}>
              {% include "orders/dish.html" %}
            </label>
          {% endfor %}
        </div>
        {{ field.errors }}
      </fieldset>
    {% else %}
      <div class="course">
        <h2 class="row course-heading">{% include "orders/course_heading.html" %}</h2>
        <ul class="dish-list">{% for dish in course.dishes %}<li>{% include "orders/dish.html" %}</li>{% endfor %}</ul>
        {% for dish in course.dishes %}<input type="hidden" name="{{ field.html_name }}" value="{{ dish.id }}">{% endfor %}
        {{ field.errors }}
      </div>
    {% endif %}
  {% endfor %}
  <div class="counted-field">
    {{ form.dietary.as_field_group }}
    <span id="dietary-count" class="small muted" aria-hidden="true"></span>
  </div>
  {{ form.end_client.as_field_group }}
{% endblock %}
