h1 bdi {
  white-space: nowrap;
}
.notice {
  justify-content: center;
}
.timeline {
  display: grid;
  margin: 0;
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 7px;
}
.timeline li::before {
  content: '';
  position: absolute;
  inset-block: 0;
  inset-inline-start: 10px;
  width: 2px;
  background: var(--border);
}
.timeline li:first-child::before {
  inset-block-start: 50%;
}
.timeline li:last-child::before {
  inset-block-end: 50%;
}
.timeline [aria-current] {
  font-weight: 600;
}
.timeline small {
  margin-inline-start: auto;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.marker {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 22px;
  height: 22px;
  border-radius: 50%;
}
.marker.complete {
  background: var(--primary);
  color: #fff;
}
.marker.upcoming {
  border: 1px solid var(--border-control);
  background: var(--surface);
}
