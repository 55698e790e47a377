@page {
  size: A4;
  margin: 45pt 45pt 60pt;

  @bottom-left {
    content: element(footer-text);
    width: 65%;
  }

  @bottom-right {
    content: element(footer-page);
    width: 35%;
  }
}

html {
  color: #0d1e19;
  font-family: Figtree, 'Noto Sans', 'Noto Sans Arabic', 'Noto Sans Devanagari', sans-serif;
  font-size: 10pt;
  line-height: 1.5;
}

/* Fontconfig does not know the tag zh-Hans, and would fall back to the Japanese forms of the characters. */
html:lang(zh) {
  font-family: Figtree, 'Noto Sans', 'Noto Sans CJK SC', sans-serif;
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

body,
p {
  margin: 0;
}
table {
  width: 100%;
  border-spacing: 0;
}
td,
th {
  padding: 0;
  text-align: start;
  vertical-align: top;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0;
  color: #0c4a38;
  font-size: 23pt;
  line-height: 1.2;
}
h2 {
  margin: 20pt 0 6pt;
  font-size: 12pt;
  break-after: avoid;
}
strong {
  font-weight: 600;
}

.footer-text {
  position: running(footer-text);
  color: #566d65;
  font-size: 8.5pt;
  text-align: left;
}
.footer-page {
  position: running(footer-page);
  color: #566d65;
  font-size: 8.5pt;
  text-align: right;
}
.page-number::after {
  content: counter(page) ' / ' counter(pages);
}

.letterhead {
  margin-bottom: 28pt;
}
.letterhead td {
  vertical-align: middle;
}
.logo-cell {
  width: 60pt;
}
.logo {
  display: block;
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
.business-name {
  font-size: 17pt;
  font-weight: 700;
  line-height: 1.25;
}
.reference {
  color: #475d56;
  font-size: 11pt;
  font-weight: 600;
}

.end {
  text-align: end;
}
.nowrap {
  white-space: nowrap;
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
  overflow-wrap: anywhere;
}
.figure {
  color: #0c4a38;
  font-size: 17pt;
  font-weight: 700;
  line-height: 1.25;
  white-space: nowrap;
}

.panel {
  margin: 20pt 0;
  padding: 13pt 15pt;
  border-radius: 12pt;
  background: #f3f8f8;
  break-inside: avoid;
}
.panel-title {
  font-size: 12pt;
  font-weight: 700;
}
.panel.outlined {
  border: 0.75pt solid #dce6e7;
  background: none;
}
.panel.danger {
  background: #fdeeec;
  color: #b42318;
  break-inside: auto;
}

.rows th {
  padding: 6pt 3pt;
  border-bottom: 0.75pt solid #0d1e19;
  color: #475d56;
  font-size: 9pt;
  font-weight: 600;
  overflow-wrap: normal;
}
.rows td {
  padding: 9pt 3pt;
  border-bottom: 0.75pt solid #dce6e7;
}
.rows tr {
  break-inside: avoid;
}
