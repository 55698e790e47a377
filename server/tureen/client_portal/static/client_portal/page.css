.event-heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  margin-top: 4px;
}

.step-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
.step-header h2 {
  flex: 1 1 7rem;
}
.step-number {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 50%;
  background: var(--neutral-background);
  color: var(--neutral-text);
  font-size: 0.8125rem;
  font-weight: 700;
}
.step-number.current {
  background: var(--selected);
  color: var(--text-on-selected);
}
.step-number.complete {
  background: var(--primary);
  color: #fff;
}

.document-link {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 12px;
  color: var(--text-secondary);
  text-decoration: none;
}
.document-link:last-child {
  padding-bottom: 4px;
}
.document-link.highlighted {
  padding: 10px 12px;
  border-radius: 16px;
  background: var(--background);
}
.document-name {
  flex: 1;
  min-width: 0;
  color: var(--text-primary);
}
.document-name small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.document-action {
  color: var(--text-link);
  font-size: 0.875rem;
  font-weight: 700;
}

#signature-input legend {
  margin-bottom: 6px;
}
/* The box is paper in both themes, because the strokes are printed as they are drawn. */
.signature-box {
  position: relative;
  display: none;
  overflow: hidden;
  border: 1px solid var(--border-control);
  border-radius: 16px;
  background: #fff;
  color: #0d1e19;
  --text-link: #0f6f50;
}
#signature-input:has([value='drawn']:checked) .drawn,
#signature-input:has([value='typed']:checked) .typed {
  display: grid;
}
.signature-box::after {
  content: '';
  position: absolute;
  inset: auto 20px 28px;
  border-bottom: 1px dashed var(--border-control);
  pointer-events: none;
}
.signature-box canvas {
  width: 100%;
  height: 8.5rem;
  cursor: crosshair;
  touch-action: none;
}
.signature-box .button {
  position: absolute;
  inset-block-start: 0;
  inset-inline-end: 4px;
}
.signature-box.typed {
  place-items: center;
  min-height: 8.5rem;
  padding: 12px;
  font:
    italic 1.75rem 'Noto Serif',
    Georgia,
    serif;
  overflow-wrap: anywhere;
}
