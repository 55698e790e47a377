{% load i18n tureen %}
<section class="card">
  <h2>{% translate "Documents" %}</h2>
  {% for document in documents %}
    {% if not forloop.first %}<hr>{% endif %}
    <a class="document-link" href="{% url 'client_document' event.client_token document.id %}" target="_blank">
      {% icon "file-text" %}
      <span class="document-name">
        {% if document.kind == "invoice" %}
          {{ document.title|isolate }}
        {% else %}
          {{ document.get_kind_display }} · {% blocktranslate with version=document.version %}Version {{ version }}{% endblocktranslate %}
        {% endif %}
        <small>{{ document.signature.signed_at|default:document.sent_at|default:document.created_at|local_date:business }}</small>
      </span>
      {% if document.is_signed %}
        <span class="badge success">{% icon "signature" 13 %} {% translate "Signed" %}</span>
      {% elif document in superseded_documents %}
        <span class="badge">{% icon "history" 13 %} {% translate "Replaced" %}</span>
      {% else %}
        <span class="document-action">{% translate "Read" context "verb" %}</span>
      {% endif %}
    </a>
  {% endfor %}
</section>
