/* Invoices, quotes and purchase orders. */
.price-lines .description {
  padding-block: 7pt;
  padding-inline: 0;
  font-weight: 600;
}
.price-lines .line-figure {
  padding-block: 7pt;
  padding-inline: 12pt 0;
  text-align: end;
}
.caption {
  color: #475d56;
  font-size: 9pt;
  font-weight: 400;
}
.summary {
  margin-top: 8pt;
  break-before: avoid;
}
.summary-notes {
  width: 43.99%;
  padding-top: 3pt;
  padding-inline-end: 40pt;
  color: #475d56;
  font-size: 9pt;
}
.totals {
  float: inline-end;
  width: 56%;
}
.total-label {
  width: 57.99%;
  padding-block: 2pt 5pt;
  color: #475d56;
}
.total-amount {
  width: 42%;
  padding-block: 2pt 5pt;
  font-weight: 600;
  text-align: end;
}
.subtotal {
  padding-block: 6pt;
  border-top: 0.75pt solid #dce6e7;
  color: #0d1e19;
  font-weight: 700;
}
.grand-total {
  border-top: 0.75pt solid #0d1e19;
  font-weight: 700;
}
.grand-total:nth-child(-n + 2) {
  border-top: 0;
}
.total-label.grand-total {
  width: 39.99%;
  padding-top: 12pt;
  color: #0d1e19;
  font-size: 12pt;
}
.total-amount.grand-total {
  width: 60%;
  padding-top: 6.5pt;
  color: #0c4a38;
  font-size: 17pt;
}

/* Invoices. */
.dates {
  width: 35.99%;
}
.date-label {
  width: 51.99%;
  padding-bottom: 4pt;
  color: #475d56;
}
.date {
  width: 48%;
  font-weight: 600;
  text-align: end;
}
.panel.bank {
  margin: 18pt 0 0;
  padding-block: 10pt;
}
.bank-details {
  width: 289pt;
}
.bank-details:only-child {
  width: 75%;
}
.bank-label {
  width: 32.99%;
  padding-top: 3pt;
  color: #475d56;
}
.bank-value {
  width: 67%;
  padding-top: 3pt;
  font-weight: 600;
}
.qr-caption {
  width: 96pt;
  padding-top: 24pt;
  padding-inline-end: 6pt;
  font-weight: 600;
  text-align: end;
}
.qr-code {
  width: 88pt;
  height: 88pt;
}
.signature-line {
  margin-top: 36pt;
  padding-top: 3pt;
  border-top: 0.75pt solid #7b928b;
}

/* Proposals and contracts. */
.menu td {
  padding: 4pt 0;
  vertical-align: baseline;
}
.menu .continued td {
  padding-bottom: 0;
  border-bottom: 0;
}
.course {
  width: 24%;
}
.allergens {
  width: 42%;
}

/* The signature record. */
html.appended-page {
  --page-number: '';
}
.drawing {
  max-width: 260pt;
  max-height: 90pt;
  margin: 10pt 0;
  image-rendering: auto;
}
.typed-name {
  margin: 10pt 0;
  font-family: 'Noto Serif', serif;
  font-size: 24pt;
  font-style: italic;
}
.evidence td:first-child {
  width: 27%;
  color: #475d56;
}
