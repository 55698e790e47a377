{% load i18n tureen %}{% if business.contact_email or business.contact_phone %}
  <div class="contact small muted centered">
    <p>{% translate "Questions or changes? Get in touch." %}</p>
    {% if business.contact_email %}<a href="mailto:{{ business.contact_email|urlencode:'@' }}">{{ business.contact_email|isolate }}</a>{% endif %}
    {% if business.contact_phone %}<a href="tel:{{ business.contact_phone|cut:' '|urlencode:'+' }}">{{ business.contact_phone|isolate }}</a>{% endif %}
  </div>
{% endif %}
