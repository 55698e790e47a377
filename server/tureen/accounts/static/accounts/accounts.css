.container {
  max-width: 36rem;
}
.page-header h1 {
  margin-top: 8px;
}
.steps {
  display: flex;
  gap: 8px;
  margin: 4px 0 0;
  padding: 0;
  font-size: 0.8125rem;
  list-style: none;
}
.steps li {
  flex: 1;
}
.steps li::before {
  content: '';
  display: block;
  height: 5px;
  margin-bottom: 6px;
  border-radius: 999px;
  background: var(--accent);
}
.steps [aria-current] {
  font-weight: 700;
}
.steps [aria-current] ~ li::before {
  background: rgb(255 255 255 / 28%);
}
.benefits {
  gap: 16px;
  margin: 12px 4px 0;
  padding: 0;
  list-style: none;
}
.benefits li {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text-secondary);
}
.benefits .icon {
  box-sizing: content-box;
  padding: 10px;
  border-radius: 13px;
  background: var(--success-background);
  color: var(--success-text);
}
.field input[readonly] {
  border-color: transparent;
  background: var(--surface-sunken);
}
.outcome {
  padding-top: 36px;
}
.outcome strong {
  overflow-wrap: anywhere;
}
.outcome .button {
  margin-top: 8px;
}
