{% load i18n l10n tureen %}
{% if card_form and due_payment.request %}
  <form class="stack" method="post" action="{% url 'client_payment' event.client_token %}#payment">
    {% csrf_token %}
    <input type="hidden" name="payment_id" value="{{ due_payment.request.id }}">
    <input type="hidden" name="shown_amount" value="{{ due_payment.amount|unlocalize }}">
    {{ card_form.card_number.as_field_group }}
    <div class="columns">{{ card_form.expiry.as_field_group }}{{ card_form.security_code.as_field_group }}</div>
    <button class="button">{% icon "lock" %} {% blocktranslate with amount=due_payment.amount|money:business %}Pay {{ amount }}{% endblocktranslate %}</button>
  </form>
{% elif not business.payment_link_url and not due_payment.bank_transfer %}
  <p class="notice info">{% icon "info" 18 %} {% translate "Contact us to arrange the payment." %}</p>
{% endif %}
{% if business.payment_link_url %}
  <a class="button secondary" href="{{ business.payment_link_url }}" target="_blank" rel="noreferrer">{% icon "external-link" %} {% translate "Open our payment page" %}</a>
{% endif %}
{% if due_payment.bank_transfer %}
  <div class="bank-transfer">
    <div class="stack">
      <h3>{% translate "Pay by bank transfer" %}</h3>
      <dl>
        {% for label, value in due_payment.bank_transfer.details %}<dt>{{ label }}</dt><dd>{{ value|isolate }}</dd>{% endfor %}
      </dl>
    </div>
    {% with qr_code=due_payment.bank_transfer.render_qr_code %}{% if qr_code %}
      <figure>
        <img src="{{ qr_code }}" alt="{% translate 'Scan to pay' %}" width="148" height="148">
        <figcaption class="muted small">{% translate "Use your banking app" %}</figcaption>
      </figure>
    {% endif %}{% endwith %}
  </div>
{% endif %}
