/* The allergen matrix. */
.matrix {
  margin-top: 12pt;
}
.matrix th,
.matrix td {
  padding: 5pt 1pt;
  vertical-align: middle;
}
.matrix .cell {
  width: 40pt;
  color: #475d56;
  text-align: center;
}
.matrix th.cell {
  font-size: 7.5pt;
  hyphens: auto;
}
.at-risk {
  background: #fdeeec;
}
.matrix th.at-risk,
.matrix .guest-counts .at-risk {
  color: #b42318;
  font-weight: 700;
}
.dot {
  display: inline-block;
  width: 7pt;
  height: 7pt;
  border-radius: 4pt;
  background: #0d1e19;
}
.risk-mark {
  display: inline-block;
  width: 13pt;
  border-radius: 4pt;
  background: #b42318;
  color: #fff;
  font-weight: 700;
  line-height: 13pt;
  text-align: center;
}
.legend {
  margin-top: 8pt;
  table-layout: auto;
}

/* Dietary notes. */
.note-group {
  margin-top: 8pt;
}
.note-heading {
  padding: 5pt 10pt;
  border-radius: 8pt;
  background: #f3f8f8;
}
.matched .note-heading {
  background: #fdeeec;
  color: #b42318;
}
.note-list {
  padding: 2pt 10pt;
}
.note {
  margin-top: 2pt;
}
.own-meal {
  color: #b42318;
}
