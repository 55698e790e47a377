{% load i18n static tureen %}
<form id="signature-form" class="stack" method="post" action="{% url 'client_signature' event.client_token contract.id %}" data-initial-method="{{ form.method.data|default:'drawn' }}">
  {% csrf_token %}
  {{ form.signer_name.as_field_group }}
  <fieldset id="signature-input" class="field" hidden>
    <legend>{% translate "Signature" %}</legend>
    <div class="choices">
      {% for option in form.method %}<label class="choice">{{ option.tag }}<span>{{ option.choice_label }}</span></label>{% endfor %}
    </div>
    <div class="signature-box drawn">
      <canvas role="img" aria-label="{% translate 'Draw your signature in the box.' %}"></canvas>
      <button class="button plain" type="button">{% translate "Clear" context "verb" %}</button>
    </div>
    <output class="signature-box typed" for="{{ form.signer_name.id_for_label }}" aria-live="off" dir="auto"></output>
  </fieldset>
  {{ form.drawing }}{{ form.method.errors }}{{ form.drawing.errors }}
  <noscript><p class="small muted">{% translate "Your typed name is your signature." %}</p></noscript>
  <p class="small muted">{% translate "I have read this contract and agree to sign it electronically." %}</p>
  <button class="button" type="submit">{% translate "Agree and sign" %}</button>
</form>
<script type="module" src="{% static 'client_portal/signature.js' %}"></script>
