{% load pdf %}{% filter pdf_text %}{{ business.registration_label }} {{ party.tax_reg_no|pdf_text }}{% endfilter %}
