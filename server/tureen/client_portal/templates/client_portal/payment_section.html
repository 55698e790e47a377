{% load i18n tureen %}
{% if due_payment or upcoming_deposit or received_payments or payment_error %}
  <section class="card stack" id="payment">
    {% if due_payment %}
      <div class="step-header">
        <span class="step-number current">{% if contract %}2{% else %}{% icon "wallet" 16 %}{% endif %}</span>
        <h2>{% if due_payment.request.kind == "deposit" %}{% translate "Pay the deposit" %}{% else %}{% translate "Amount due" %}{% endif %}</h2>
        <span class="amount large">{{ due_payment.amount|money:business }}</span>
      </div>
      <p class="muted">
        {% blocktranslate with date=due_payment.due_date|weekday_date:business %}Due by {{ date }}.{% endblocktranslate %}
        {% if event.status == "contracted" %}{% translate "Paying confirms your date." %}{% endif %}
      </p>
    {% elif upcoming_deposit %}
      <div class="step-header">
        <span class="step-number">2</span>
        <h2>{% translate "Pay the deposit" %}</h2>
        <span class="amount">{{ upcoming_deposit|money:business }}</span>
      </div>
      <p class="muted small">
        {% if event.status == "contracted" %}{% translate "We’ll email you when it’s time to pay." %}{% else %}{% translate "Opens once you’ve signed." %}{% endif %}
        {% translate "Paying confirms your date." %}
        {% if balance_after_deposit %}{% blocktranslate with amount=balance_after_deposit|money:business %}The balance of {{ amount }} is invoiced later.{% endblocktranslate %}{% endif %}
      </p>
      <button class="button" disabled>{% icon "lock" %} {% translate "Pay the deposit" %}</button>
    {% else %}
      <div class="step-header">
        {% if received_payments %}<span class="step-number complete">{% icon "check" 16 %}</span>{% endif %}
        <h2>
          {% if event.status == "cancelled" or not received_payments %}{% translate "Payments" %}
          {% elif balance > 0 %}{% translate "Payment received" %}
          {% else %}{% translate "Paid in full" %}{% endif %}
        </h2>
      </div>
    {% endif %}
    {% if payment_error %}<p class="notice danger" role="alert">{% icon "circle-alert" 18 %} {{ payment_error }}</p>{% endif %}
    {% if due_payment %}{% include "client_portal/payment_methods.html" %}{% endif %}
    {% for payment in received_payments %}
      <p class="row">
        <span class="muted">
          {% with date=payment.date|local_date:business %}
            {% if payment.kind == "deposit" %}{% blocktranslate %}Deposit paid {{ date }}{% endblocktranslate %}
            {% else %}{% blocktranslate %}Paid {{ date }}{% endblocktranslate %}{% endif %}
          {% endwith %}
        </span>
        <span class="amount">{{ payment.amount|money:business }}</span>
      </p>
      {% for refund in payment.refunds.all %}
        <p class="row">
          <span class="muted">{% blocktranslate with date=refund.date|local_date:business %}Refunded {{ date }}{% endblocktranslate %}</span>
          <span class="amount">{{ refund.amount.copy_negate|money:business }}</span>
        </p>
      {% endfor %}
    {% endfor %}
    {% if received_payments and balance > 0 and not due_payment and not upcoming_deposit %}
      <p class="muted small">{% blocktranslate with amount=balance|money:business %}The balance of {{ amount }} is invoiced later.{% endblocktranslate %}</p>
    {% endif %}
  </section>
{% endif %}
