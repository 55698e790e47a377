{% extends "pdf/base.html" %}{% load i18n pdf tureen %}
{% block page_class %}appended-page{% endblock %}
{% block footer_reference %}{{ reference }}{% endblock %}
{% block content %}
  <h2>{% translate "Signature record" %}</h2>
  <p class="muted">{% blocktranslate with name=signature.signer_name|pdf_text event=event.title|pdf_text %}{{ name }} signed the contract for {{ event }}.{% endblocktranslate %}</p>
  <div class="panel outlined">
    <p class="label">{% translate "Signature" %}</p>
    {% if signature.drawing %}<img class="drawing" src="{{ signature.drawing }}" alt="">{% else %}<p class="typed-name multiline">{{ signature.signer_name|pdf_text }}</p>{% endif %}
    <p class="muted small">{% translate "I have read this contract and agree to sign it electronically." %}</p>
  </div>
  <table class="rows evidence">
    <tr><td>{% translate "Full name" %}</td><td>{{ signature.signer_name|pdf_text }}</td></tr>
    <tr><td>{% translate "Signature" %}</td><td>{% if signature.drawing %}{% translate "Drawn" context "signature" %}{% else %}{% translate "Typed" context "signature" %}{% endif %}</td></tr>
    <tr>
      <td>{% translate "Signed" %}</td>
      <td>{% if signature.witness %}{% blocktranslate with name=signature.witness.name|pdf_text %}In person, on the phone of {{ name }}{% endblocktranslate %}{% else %}{% translate "Online, through the client’s private link" %}{% endif %}</td>
    </tr>
    <tr>
      <td>{% translate "Date" %}</td>
      <td>{{ signature.signed_at|date_time:business|pdf_text }} · {{ business.time_zone|pdf_text }}<p class="muted small">{{ signature.signed_at|date:"Y-m-d H:i:s e"|pdf_text }}</p></td>
    </tr>
    <tr><td>{% translate "IP address" %}</td><td>{{ signature.ip_address|pdf_text }}</td></tr>
    <tr><td>{% translate "SHA-256 of the PDF signed" %}</td><td class="small">{{ signature.document_sha256|pdf_text }}</td></tr>
  </table>
{% endblock %}
