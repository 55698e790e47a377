{% extends "pdf/base.html" %}
{% block content %}
<style>
  h1 { font-size: 20pt; }
  h3 { margin: 10pt 0 0; break-after: avoid; }
  .rows { table-layout: fixed; }
  .rows td { padding-top: 6pt; padding-bottom: 6pt; }
  .narrow-column { width: 62pt; }
  .medium-column { width: 110pt; }
  .wide-column { width: 170pt; }
  .tick-column { width: 20pt; }
  .tick { width: 10pt; height: 10pt; margin-top: 2pt; border: 0.75pt solid #7b928b; border-radius: 6pt; }
  .tick.done { border-color: #12865f; background: #12865f; }
  .badge { padding: 1pt 5pt; border-radius: 6pt; background: #fff4d1; color: #7a5200; font-size: 8pt; font-weight: 700; white-space: nowrap; }
  .badge.overnight { background: #eeedfc; color: #4a42a8; }
  .badge.risk { background: #fdeeec; color: #b42318; }
  .badge.done { background: #e3f6ec; color: #0f6f50; }
  /* With the inherited `anywhere`, WeasyPrint would measure each character to find the minimum width. */
  .ingredient { display: inline-block; max-width: 100%; overflow-wrap: break-word; }
  .rows td.day { padding-top: 16pt; padding-bottom: 0; border: none; }
  tr.station { background: #f3f8f8; break-after: avoid; }
  .rows tr.station td { padding: 3pt; }
  tr.risk { background: #fdeeec; color: #b42318; }
  tr.service { background: #e3f6ec; color: #0c4a38; font-weight: 700; }
</style>
{% block sheet %}{% endblock %}
{% endblock %}
