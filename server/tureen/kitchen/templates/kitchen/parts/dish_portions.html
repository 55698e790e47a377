{% load i18n tureen %}
<strong>{{ dish.portions.projected|number:business }}</strong>
{% if dish.portions.undecided_count %}
<div class="muted small">{% blocktranslate with chosen=dish.portions.chosen_count|number:business undecided=dish.portions.undecided_count|number:business %}{{ chosen }} chosen + {{ undecided }} undecided{% endblocktranslate %}</div>
{% endif %}
