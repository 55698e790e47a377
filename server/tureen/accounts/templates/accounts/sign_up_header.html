{% load i18n %}
<h1>{% translate "Set up your catering business" %}</h1>
<ol class="steps">
  <li{% if step == 1 %} aria-current="step"{% endif %}>{% translate "Country" %}</li>
  <li{% if step == 2 %} aria-current="step"{% endif %}>{% translate "Your business" %}</li>
  <li{% if step == 3 %} aria-current="step"{% endif %}>{% translate "Password" %}</li>
</ol>
