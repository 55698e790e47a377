{% load i18n tureen %}
<section class="card stack">
  {% if contract.is_signed %}
    <div class="step-header">
      <span class="step-number complete">{% icon "check" 16 %}</span>
      <h2>{% translate "Contract signed" %}</h2>
    </div>
    <p class="muted">{% blocktranslate with name=contract.signature.signer_name|isolate date=contract.signature.signed_at|local_date:business %}Signed by {{ name }} on {{ date }}.{% endblocktranslate %}</p>
    <a class="button secondary" href="{% url 'client_document' event.client_token contract.id %}" download>{% icon "download" %} {% translate "Download the signed copy" %}</a>
  {% elif is_contract_current %}
    <div class="step-header">
      <span class="step-number current">1</span>
      <h2>{% translate "Sign the contract" %}</h2>
      <span class="badge accent mirrored">{% icon "arrow-right" 13 %} {% translate "Next step" %}</span>
    </div>
    {% include "client_portal/quote_link.html" %}
    {% include "client_portal/signature_form.html" with form=signature_form %}
  {% elif quote and not contract %}
    <div class="step-header">
      <span class="step-number current">1</span>
      <h2>{% translate "Your proposal" %}</h2>
      <span class="badge accent mirrored">{% icon "arrow-right" 13 %} {% translate "Next step" %}</span>
    </div>
    {% include "client_portal/quote_link.html" %}
    <p class="muted">{% translate "Happy with it? Tell us, and we’ll send the contract to sign." %} {% translate "Nothing is booked or charged yet." %}</p>
    {% if business.contact_email %}
      <a class="button" href="mailto:{{ business.contact_email|urlencode:'@' }}?subject={{ event.title|urlencode:'' }}">{% icon "mail" %} {% translate "Reply by email" %}</a>
    {% endif %}
  {% else %}
    <div class="step-header">
      <span class="step-number">1</span>
      <h2>{% translate "Sign the contract" %}</h2>
    </div>
    {% if contract %}
      <p class="notice warning">{% icon "history" 18 %} {% translate "The contract is being updated. We’ll email you when the new version is ready to sign." %}</p>
    {% else %}
      <p class="muted">{% translate "We’ll email you when the contract is ready. Nothing is booked or charged yet." %}</p>
    {% endif %}
  {% endif %}
</section>
