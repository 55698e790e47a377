import { randomUUID } from 'node:crypto';

import { createPackage } from './library.mjs';

/** Returns the `YYYY-MM-DD` date that is `dayOffset` days from today in the test business's time zone. */
export function getLocalDate(dayOffset) {
  const date = new Date(new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Dublin' }));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

/** Resolves to the pending request's `id`, `number` and answers. A booker's `api` needs `packageId`. */
export async function createRequest(api, overrides = {}) {
  const answers = {
    packageId: overrides.packageId ?? (await createPackage(api)).id,
    date: getLocalDate(3),
    serviceTime: '12:00',
    headcount: 50,
    endClient: 'Corrib Architects',
    venue: 'The Print Loft',
    contactName: 'Ciara Vale',
    contactEmail: `ciara-${randomUUID().slice(0, 8)}@corrib.example`,
    ...overrides,
  };
  return { ...answers, ...(await api.post('/requests', answers)) };
}

/** Creates and approves a request. Resolves to the draft event. */
export async function createEvent(api, { title, clientId, ...answers } = {}) {
  const request = await createRequest(api, answers);
  const { eventId } = await api.post(`/requests/${request.id}/approve`, { title, clientId });
  return api.get(`/events/${eventId}`);
}
