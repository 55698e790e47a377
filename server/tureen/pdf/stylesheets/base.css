@page {
  size: A4;
  margin: 45pt 45pt 60pt;
  color: #566d65;
  font-size: 8.5pt;

  @bottom-left {
    content: string(footer-text);
    width: 62%;
  }
  @bottom-right {
    content: string(footer-reference) var(--page-number);
    width: 38%;
  }
}

/* The control characters keep the page number left to right. */
@page rtl {
  @bottom-left {
    content: string(footer-reference) '\2066\200e' var(--page-number) '\2069';
    width: 38%;
  }
  @bottom-right {
    content: string(footer-text);
    width: 62%;
  }
}

html {
  --page-number: counter(page) ' / ' counter(pages);
  color: #0d1e19;
  font-family: Figtree, 'Noto Sans', 'Noto Sans Arabic', 'Noto Sans Devanagari', sans-serif;
  font-size: 10pt;
  line-height: 1.5;
  overflow-wrap: break-word;
}

/* Fontconfig does not know the tag zh-Hans, and would fall back to the Japanese forms of the characters. */
html:lang(zh) {
  font-family: Figtree, 'Noto Sans', 'Noto Sans CJK SC', sans-serif;
}

body {
  string-set:
    footer-text attr(data-footer),
    footer-reference attr(data-reference);
}

/* WeasyPrint does not clip a gradient to its background-size, so the band at the top of each page is a box. */
body::before {
  content: '';
  position: fixed;
  top: -45pt;
  left: -45pt;
  width: 596pt;
  height: 8pt;
  background: linear-gradient(to right, #0c4a38, #12865f 70%, #2bbe82);
}

[dir='rtl'] > body {
  page: rtl;
}
[dir='rtl'] > body::before {
  transform: scaleX(-1);
}

body,
p {
  margin: 0;
}

/* The automatic layout would shape the text of every cell three times. */
table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}
td,
th {
  padding: 0;
  text-align: start;
  vertical-align: top;
}

/* PDF/A forbids image interpolation. */
img {
  display: block;
  image-rendering: crisp-edges;
}
h1 {
  margin: 0;
  color: #0c4a38;
  font-size: 23pt;
  line-height: 1.2;
}
h1.long-title {
  margin-top: 6pt;
  font-size: 16pt;
}
h2 {
  margin: 16pt 0 6pt;
  font-size: 12pt;
  break-after: avoid;
}
strong,
.strong {
  font-weight: 600;
}
.party > .strong {
  color: #0d1e19;
}

/*
 * Floats need half the boxes of a layout table.
 * - Their container is an inline block, which is never split. In a block, WeasyPrint can drop floats at a page's end.
 * - Each container has its own <section>, or WeasyPrint would first lay it out on the line of the previous one.
 * - Widths total under 100%, or rounding would wrap the last float.
 */
.columns {
  display: inline-block;
  box-sizing: border-box;
  width: 100%;
  vertical-align: top;
}
.column,
.term {
  float: inline-start;
  box-sizing: border-box;
}
.term {
  clear: both;
}

.letterhead {
  margin-bottom: 24pt;
}
.logo {
  width: 48pt;
  height: 48pt;
  object-fit: contain;
}
.monogram {
  width: 48pt;
  border-radius: 24pt;
  background: #0c4a38;
  color: #fff;
  font-size: 17pt;
  font-weight: 700;
  line-height: 48pt;
  text-align: center;
}
.sender {
  width: 267pt;
  padding: 6pt 12pt 0;
  color: #475d56;
}
.business-name {
  color: #0d1e19;
  font-size: 17pt;
  font-weight: 700;
  line-height: 1.25;
}
.heading {
  width: 190pt;
  padding-top: 2pt;
  color: #475d56;
  font-size: 11pt;
  font-weight: 600;
  text-align: end;
}

.end {
  text-align: end;
}
.muted {
  color: #475d56;
}
.small {
  font-size: 9pt;
}
.label {
  margin-bottom: 3pt;
  color: #0f6f50;
  font-size: 9pt;
  font-weight: 600;
}
.multiline {
  white-space: pre-line;
}
.remark {
  margin-top: 6pt;
}
.unverified {
  color: #7a5200;
  font-weight: 600;
}
.figure {
  color: #0c4a38;
  font-size: 17pt;
  font-weight: 700;
  line-height: 1.25;
}
.party {
  width: 32%;
  padding-inline-end: 12pt;
  color: #475d56;
}
.party.half {
  width: 49.99%;
}
.party-name {
  color: #0d1e19;
  font-size: 10.5pt;
  font-weight: 700;
}

.panel {
  margin: 18pt 0 12pt;
  padding: 13pt 15pt;
  border-radius: 12pt;
  background: #f3f8f8;
  break-inside: avoid;
}
.subject {
  width: 65.99%;
  color: #475d56;
}
.headline {
  width: 34%;
  color: #475d56;
  font-size: 9pt;
  text-align: end;
}
.panel-title {
  color: #0d1e19;
  font-size: 12pt;
  font-weight: 700;
}
.panel.outlined {
  border: 0.75pt solid #dce6e7;
  background: none;
}

.rows {
  border-collapse: collapse;
}
.rows th {
  padding: 6pt 3pt;
  border-bottom: 0.75pt solid #0d1e19;
  color: #475d56;
  font-size: 9pt;
  font-weight: 600;
  vertical-align: bottom;
}
.rows td {
  padding: 6pt 3pt;
  border-bottom: 0.75pt solid #dce6e7;
}
.rows tr {
  break-inside: avoid;
}
