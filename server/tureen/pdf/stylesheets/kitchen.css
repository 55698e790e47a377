.narrow-column {
  width: 62pt;
}
.medium-column {
  width: 110pt;
}
.wide-column {
  width: 170pt;
}
.tick-column {
  width: 20pt;
}
.start-column {
  width: 50pt;
}
.allergen-column {
  width: 88pt;
}
.tick {
  width: 10pt;
  height: 10pt;
  margin-top: 2pt;
  border: 0.75pt solid #7b928b;
  border-radius: 6pt;
}
.tick.done {
  border-color: #12865f;
  background: #12865f;
}
.badge {
  padding: 1pt 5pt;
  border-radius: 6pt;
  background: #fff4d1;
  color: #7a5200;
  font-size: 8pt;
  font-weight: 700;
  white-space: nowrap;
}
.badge.overnight {
  background: #eeedfc;
  color: #4a42a8;
}
.badge.risk {
  background: #fdeeec;
  color: #b42318;
}
.badge.done {
  background: #e3f6ec;
  color: #0f6f50;
}
.event-heading {
  break-after: avoid;
}
.event-heading > .panel {
  margin-bottom: 0;
}
h2 + .event-heading > .panel {
  margin-top: 0;
}
.rows td.day {
  padding-top: 16pt;
  padding-bottom: 0;
  border: none;
}
.ingredients {
  color: #475d56;
  font-family: 'Figtree Digits', Figtree, 'Noto Sans', sans-serif;
  font-size: 9pt;
}
.station {
  background: #f3f8f8;
  break-after: avoid;
}
.rows .station .label {
  padding: 3pt;
}
.service {
  background: #e3f6ec;
  color: #0c4a38;
  font-weight: 700;
}
