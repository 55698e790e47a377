html {
  /* Keeps a focused field clear of the sticky bar. */
  scroll-padding-bottom: 6rem;
}
.step-heading {
  font-size: 1.25rem;
}
.step-count {
  flex: none;
}
.progress {
  display: flex;
  gap: 4px;
  margin-top: -4px;
}
.progress span {
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background: var(--border);
}
.progress .reached {
  background: var(--border-focus);
}
/* The form fills the screen, so that the bar of a short step rests at its foot. */
main.container {
  align-content: stretch;
  padding-bottom: 0;
}
#order-form {
  display: flex;
  flex-direction: column;
}
.page-footer {
  padding-bottom: 0;
}
.sticky-bar {
  order: 1;
  margin-top: auto;
}
.sticky-bar .button {
  padding-inline: 16px;
}
.back-button {
  align-self: center;
}
#running-total .amount {
  font-size: 1.0625rem;
}

.card.package {
  padding: 12px 12px 0;
}
.package:has(:checked) {
  outline: 2px solid var(--border-focus);
  outline-offset: -2px;
}
.package-option {
  position: relative;
  display: flex;
  gap: 12px;
  cursor: pointer;
}
.package-option input {
  position: absolute;
  inset-block-start: 2px;
  inset-inline-end: 4px;
  display: grid;
  place-content: center;
  width: 26px;
  height: 26px;
  margin: 0;
  border: 1px solid var(--border-control);
  border-radius: 50%;
  appearance: none;
  cursor: pointer;
}
.package-option :checked {
  border-color: var(--primary);
  background: var(--primary);
}
.package-option :checked::after {
  content: '';
  width: 5px;
  height: 10px;
  border: solid #fff;
  border-width: 0 2px 2px 0;
  transform: translateY(-1px) rotate(45deg);
}
.package-text {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: space-between;
  gap: 3px;
  padding: 3px 4px 3px 0;
}
.package-name {
  padding-inline-end: 34px;
  font-size: 1.0625rem;
}
.package-price {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 8px;
  font-size: 0.75rem;
}
.package-price b {
  color: var(--text-primary);
  font-size: 1.0625rem;
}
.package-menu summary {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 44px;
  color: var(--text-link);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
.package-menu summary::-webkit-details-marker {
  display: none;
}
.package-menu[open] summary .icon {
  transform: rotate(180deg);
}
.package-menu .dish-list {
  margin-bottom: 12px;
}

/* A package without a photo shows a plate on a gingham cloth. */
.package-tile {
  --tile-color: #0f6f50;
  --tile-stripe: color-mix(in srgb, var(--tile-color) 10%, transparent);
  display: grid;
  flex: none;
  place-items: center;
  width: 88px;
  height: 100px;
  border-radius: 14px;
  background:
    repeating-linear-gradient(0deg, var(--tile-stripe) 0 10px, transparent 10px 20px),
    repeating-linear-gradient(90deg, var(--tile-stripe) 0 10px, transparent 10px 20px), var(--tile-stripe);
  color: var(--tile-color);
  object-fit: cover;
}
.package-tile.martini {
  --tile-color: #92357f;
}
.package-tile.sandwich {
  --tile-color: #7a5200;
}
.package-tile.salad {
  --tile-color: #0e6580;
}
.package-tile.flame {
  --tile-color: #a93e12;
}
.package-tile.beef {
  --tile-color: #a02c48;
}
.plate {
  display: grid;
  place-items: center;
  width: 70px;
  height: 70px;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: var(--shadow-card);
  outline: 1.5px solid var(--tile-stripe);
  outline-offset: -10px;
}

.schedule {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
}
.schedule .field {
  flex: 1 1 9.5rem;
}
.course-heading,
.card .course-heading {
  width: 100%;
  margin-bottom: 6px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
}
.course-heading span {
  font-weight: 400;
}
.course .choice {
  flex-basis: 6.5rem;
  padding-inline: 8px;
}
.course .errorlist {
  margin-top: 6px;
}
.dish-list {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surface-sunken);
  font-size: 0.875rem;
  list-style: none;
}
.dish-list li {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 8px;
}
.dish-list span {
  margin-inline-end: auto;
  font-weight: 600;
}
.dish-list small {
  color: var(--text-secondary);
  font-size: 0.75rem;
}
small.unverified {
  color: var(--warning-text);
}
.counted-field {
  position: relative;
}
.counted-field label {
  padding-inline-end: 5.5em;
}
#dietary-count {
  position: absolute;
  inset-block-start: 0;
  inset-inline-end: 0;
}
.contact-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  align-items: start;
  gap: 12px;
}

@media (prefers-color-scheme: dark) {
  .package-tile {
    --tile-stripe: color-mix(in srgb, var(--tile-color) 30%, transparent);
    color: color-mix(in srgb, var(--tile-color) 40%, white);
  }
}

@media (width < 48rem) {
  .page-footer {
    position: relative;
    background: var(--surface);
  }
}

@media (min-width: 48rem) {
  .sticky-bar {
    margin-block: 0 16px;
  }
  .package-tile {
    width: 150px;
    height: 112px;
  }
}
