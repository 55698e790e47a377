fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.field > label,
legend {
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 52px;
  padding: 13px 14px;
  border: 1px solid var(--border-control);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
.field select {
  appearance: none;
  padding-inline-end: 42px;
  background: var(--surface)
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 20 20'%3E%3Cpath d='M5 8l5 5 5-5' fill='none' stroke='%237b928b' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/svg%3E")
    right 14px center / 20px no-repeat;
}
[dir='rtl'] .field select {
  background-position: left 14px center;
}
/* Latin text on an Arabic page keeps its punctuation in place. */
[dir='rtl'] .field [type='text']:not([dir]) {
  unicode-bidi: plaintext;
  text-align: right;
}
.field textarea {
  resize: vertical;
}
.field :is(input, select, textarea):focus {
  border-color: var(--border-focus);
  outline: 1px solid var(--border-focus);
  outline-offset: 0;
  box-shadow: 0 0 0 4px var(--primary-subtle);
}
.field [aria-invalid='true'] {
  border-color: var(--danger-text);
}
.field-help {
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}
.field-help:has(+ .errorlist) {
  display: none;
}
.errorlist {
  margin: 0;
  padding: 0;
  color: var(--danger-text);
  font-size: 0.8125rem;
  font-weight: 600;
  list-style: none;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 28px;
  border: 0;
  border-radius: 999px;
  background: var(--primary) var(--gradient-button);
  box-shadow: var(--shadow-button);
  color: #fff;
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--primary-subtle);
  box-shadow: none;
  color: var(--text-link);
}
.button.plain {
  min-height: 44px;
  padding-inline: 12px;
  background: none;
  box-shadow: none;
  color: var(--text-link);
  font-size: 0.875rem;
}
.button:disabled {
  background: var(--neutral-background);
  box-shadow: none;
  color: var(--neutral-text);
  cursor: default;
}
.button:active:not(:disabled) {
  transform: scale(0.98);
}

/* A label that wraps a radio button or checkbox. */
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choice {
  position: relative;
  display: grid;
  flex: 1 1 8rem;
  place-content: center;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--border-control);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.choice small {
  font-size: 0.75rem;
  font-weight: 400;
}
.choice:has(:checked) {
  border-color: var(--border-focus);
  background: var(--primary-subtle);
  box-shadow: inset 0 0 0 1px var(--border-focus);
  color: var(--text-link);
}
.choice :checked + *::before {
  content: '✓';
  margin-inline-end: 6px;
}
.choice:has(:focus-visible) {
  outline: 2px solid var(--border-focus);
  outline-offset: 2px;
}

.sticky-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  gap: 16px;
  margin-inline: -20px;
  padding: 12px 20px max(12px, env(safe-area-inset-bottom));
  background: var(--surface);
  box-shadow: var(--shadow-sticky-bar);
}
.sticky-bar > * {
  flex: 1;
}

@media (min-width: 48rem) {
  .sticky-bar {
    bottom: 16px;
    margin-inline: 0;
    border: var(--card-border);
    border-radius: 24px;
  }
}
