import { expect } from '@playwright/test';

export async function openDocument(api, eventId, kind) {
  const { id } = await api.post(`/events/${eventId}/documents`, { kind });
  return api.get(`/documents/${id}`);
}

/** Sends the newest version of `kind` to its default recipients and returns it once SMTP has accepted it. */
export async function sendDocument(api, eventId, kind) {
  const { id, recipients, contentVersion } = await openDocument(api, eventId, kind);
  await api.post(`/documents/${id}/send`, { recipients: recipients.map(({ email }) => email), contentVersion });
  await expect.poll(() => api.get(`/documents/${id}`)).toMatchObject({ status: 'sent' });
  return api.get(`/documents/${id}`);
}

export async function getClientPageUrl(api, eventId) {
  return (await api.get(`/events/${eventId}/client-link`)).url;
}

/** Draws a looped line on the page's canvas. */
export async function drawSignature(page) {
  const canvas = page.locator('canvas');
  await canvas.hover({ position: { x: 50, y: 70 } });
  const { x, y } = await canvas.boundingBox();
  await page.mouse.down();
  for (let angle = 0; angle < 22; angle += 0.7) {
    await page.mouse.move(x + 30 + angle * 8 + 20 * Math.cos(angle), y + 70 - (36 - angle) * Math.sin(angle));
  }
  await page.mouse.up();
}
