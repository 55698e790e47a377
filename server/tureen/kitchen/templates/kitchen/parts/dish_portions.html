{% load i18n tureen %}
<p class="strong">{{ dish.portions.projected|number:business }}</p>
{% if dish.portions.undecided_count %}
<p class="muted small">{% blocktranslate with chosen=dish.portions.chosen_count|number:business undecided=dish.portions.undecided_count|number:business %}{{ chosen }} chosen + {{ undecided }} undecided{% endblocktranslate %}</p>
{% endif %}
