{% load i18n %}
<form class="card stack" method="post">
  {% csrf_token %}
  {# Password managers save the new password under this username. #}
  <div class="field">
    <label for="username">{% translate "Email" %}</label>
    <input id="username" type="email" value="{{ link.email }}" autocomplete="username" dir="ltr" readonly>
  </div>
  {{ form.password.as_field_group }}
  {{ form.repeated_password.as_field_group }}
  <button class="button">{{ submit_label }}</button>
</form>
