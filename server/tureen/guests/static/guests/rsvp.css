.event-heading,
.dish {
  display: grid;
  justify-items: start;
  gap: 4px;
  overflow-wrap: anywhere;
}
.rsvp-form,
.attendee-fields {
  gap: 16px;
}
.rsvp-form legend {
  margin-bottom: 6px;
}
.rsvp-form:has([name='rsvp'][value='no']:checked) .attendee-fields:not(:has(.errorlist)) {
  display: none;
}

.meals {
  display: grid;
  gap: 8px;
}
.card.meal {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 14px 16px;
  cursor: pointer;
}
.meal strong {
  font-size: 1.0625rem;
}
.meal input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--primary);
}
.meal:has(:checked) {
  box-shadow: inset 0 0 0 2px var(--border-focus);
}

.answer,
.answer dd {
  margin: 0;
  font-weight: 600;
}
.answer dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.personal-link {
  padding: 13px 14px;
  border-radius: 16px;
  background: var(--background);
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}
.change-answer > summary {
  display: flex;
}
.change-answer > summary::-webkit-details-marker {
  display: none;
}
.change-answer[open] > summary {
  margin-bottom: 20px;
}
