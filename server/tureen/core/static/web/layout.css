*,
*::before,
*::after {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font:
    0.9375rem/1.4 Figtree,
    system-ui,
    'Noto Sans Arabic',
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p {
  margin: 0;
  text-wrap: pretty;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
  letter-spacing: -0.02em;
}
h3,
.card h2 {
  font-size: 1.0625rem;
  letter-spacing: -0.01em;
}
[dir='rtl'] :is(h1, h2, h3, .card h2) {
  letter-spacing: 0;
}
a {
  color: var(--text-link);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--border-focus);
  outline-offset: 2px;
}

.container {
  width: 100%;
  max-width: 42rem;
  margin-inline: auto;
  padding-inline: 20px;
}
main.container {
  flex: 1;
  align-content: start;
  padding-block: 16px 24px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  align-items: start;
  gap: 12px;
}
.muted {
  color: var(--text-secondary);
}
.small {
  font-size: 0.8125rem;
}
.centered {
  text-align: center;
}
.multiline {
  white-space: pre-line;
}
.amount {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.amount.large {
  font-size: 1.25rem;
}
.icon {
  flex: none;
}
[dir='rtl'] .mirrored .icon {
  transform: scaleX(-1);
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.page-header {
  position: relative;
  overflow: hidden;
  padding-block: 22px;
  border-radius: 0 0 32px 32px;
  background: var(--gradient-header);
  color: #fff;
}
.page-header::after {
  content: '';
  position: absolute;
  inset-block-start: -110px;
  inset-inline-end: -70px;
  width: 250px;
  height: 250px;
  border-radius: 50%;
  background: rgb(255 255 255 / 4%);
  outline: 1px solid rgb(255 255 255 / 7%);
  outline-offset: 22px;
  pointer-events: none;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
}
.brand-logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: #fff;
  color: #0c4a38;
  font-weight: 800;
  object-fit: contain;
}
.brand-name {
  font-size: 1.0625rem;
  font-weight: 700;
}

.card {
  padding: 16px;
  border: var(--card-border);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--shadow-card);
}
.card hr {
  width: 100%;
  margin: 0;
  border: 0;
  border-top: 1px solid var(--divider);
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 4px 9px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 700;
}
.notice {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 11px 14px;
  border-radius: 16px;
  font-size: 0.875rem;
  font-weight: 600;
}
.badge,
.notice,
.neutral {
  background: var(--neutral-background);
  color: var(--neutral-text);
}
.success {
  background: var(--success-background);
  color: var(--success-text);
}
.warning {
  background: var(--warning-background);
  color: var(--warning-text);
}
.danger {
  background: var(--danger-background);
  color: var(--danger-text);
}
.info {
  background: var(--info-background);
  color: var(--info-text);
}
.accent {
  background: var(--accent);
  color: #0d1e19;
}

.outcome {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding-block: 20px 8px;
  text-align: center;
}
.outcome :is(h1, h2, p) {
  text-wrap: balance;
}
.outcome .button:not(.plain) {
  margin-top: 8px;
}
/* Takes its colours from a tone class: accent while waiting, success, danger or neutral. */
.outcome-icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 10px;
  border-radius: 50%;
  box-shadow: 0 0 0 8px var(--surface);
}
.outcome-icon.accent {
  box-shadow: 0 0 0 8px var(--warning-background);
}
.outcome-icon.success {
  background: var(--primary);
  color: #fff;
  box-shadow: 0 0 0 8px var(--success-background);
}

.contact {
  padding-top: 8px;
}
.contact a {
  display: inline-block;
  padding: 13px 6px;
  text-decoration: none;
}

.page-footer {
  padding-block: 0 20px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.language-switcher summary {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  font-weight: 600;
  cursor: pointer;
}
.language-switcher ul {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin: 0;
  padding: 0;
  list-style: none;
}
.language-switcher a {
  display: block;
  padding: 13px 14px;
  border-radius: 999px;
  text-decoration: none;
}
.language-switcher [aria-current] {
  background: var(--primary-subtle);
}

@media (min-width: 48rem) {
  .page-header {
    padding-block: 36px;
  }
  main.container {
    padding-top: 28px;
  }
  .card {
    padding: 24px;
  }
  h1 {
    font-size: 1.875rem;
  }
}
