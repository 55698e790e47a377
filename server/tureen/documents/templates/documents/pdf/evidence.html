{% extends "pdf/base.html" %}{% load i18n tureen %}
{% block content %}
  <style>
    .footer-page { display: none; }
    .drawing { display: block; max-width: 260pt; max-height: 90pt; margin: 10pt 0; }
    .typed-name { margin: 10pt 0; font-family: 'Noto Serif', serif; font-size: 24pt; font-style: italic; }
    .evidence td:first-child { width: 27%; color: #475d56; }
  </style>
  <h2>{% translate "Signature record" %}</h2>
  <p class="muted">{% blocktranslate with name=signature.signer_name|isolate event=event.title|isolate %}{{ name }} signed the contract for {{ event }}.{% endblocktranslate %}</p>
  <div class="panel outlined">
    <p class="label">{% translate "Signature" %}</p>
    {% if signature.drawing %}<img class="drawing" src="{{ signature.drawing }}" alt="">{% else %}<p class="typed-name multiline">{{ signature.signer_name|isolate }}</p>{% endif %}
    <p class="muted small">{% translate "I have read this contract and agree to sign it electronically." %}</p>
  </div>
  <table class="rows evidence">
    <tr><td>{% translate "Full name" %}</td><td>{{ signature.signer_name|isolate }}</td></tr>
    <tr><td>{% translate "Signature" %}</td><td>{% if signature.drawing %}{% translate "Drawn" context "signature" %}{% else %}{% translate "Typed" context "signature" %}{% endif %}</td></tr>
    <tr>
      <td>{% translate "Signed" %}</td>
      <td>{% if signature.witness %}{% blocktranslate with name=signature.witness.name|isolate %}In person, on the phone of {{ name }}{% endblocktranslate %}{% else %}{% translate "Online, through the client’s private link" %}{% endif %}</td>
    </tr>
    <tr>
      <td>{% translate "Date" %}</td>
      <td>{{ signature.signed_at|date_time:business|isolate }} · {{ business.time_zone|isolate }}<p class="muted small">{{ signature.signed_at|date:"Y-m-d H:i:s e"|isolate }}</p></td>
    </tr>
    <tr><td>{% translate "IP address" %}</td><td>{{ signature.ip_address|isolate }}</td></tr>
    <tr><td>{% translate "SHA-256 of the PDF signed" %}</td><td class="small">{{ signature.document_sha256|isolate }}</td></tr>
  </table>
{% endblock %}
