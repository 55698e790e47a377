import { createEvent } from '../support/bookings.mjs';
import { drawSignature, getClientPageUrl, openDocument, sendDocument } from '../support/documents.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { listEmails, waitForEmail } from '../support/inbox.mjs';

const SEND_URL_PATTERN = '**/documents/*/send';

test('a queued proposal whose response is lost is sent once after a restart', async ({
  app,
  caterer,
  context,
  page,
}) => {
  const { api } = caterer.owner;
  const event = await createEvent(api);
  await app.open(caterer.owner);
  const proposalResponse = page.waitForResponse('**/api/v1/documents/*');
  await app.navigate('EventDetail', { eventId: event.id });
  await (await proposalResponse).finished();

  await context.setOffline(true);
  await app.press('Review proposal');
  await app.press('Send proposal');
  await expect(app.getByText(/^Pending/)).toBeVisible();

  await page.route(SEND_URL_PATTERN, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await context.setOffline(false);
  await waitForEmail(event.contactEmail, /proposal/);
  await expect(app.getByText(/^(Pending|Sending)/)).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.open();
  await app.navigate('EventDetail', { eventId: event.id, tab: 'docs' });
  await expect(app.getByRole('button', /^Proposal.*Sent$/)).toBeVisible();
  expect(await listEmails(event.contactEmail, /proposal/)).toHaveLength(1);
  const documents = await api.get(`/events/${event.id}/documents`);
  expect(documents.filter(({ kind }) => kind === 'proposal')).toHaveLength(1);
});

test('a contract signed on the owner’s phone is emailed to both parties', async ({ app, caterer, page }) => {
  const event = await createEvent(caterer.owner.api);
  const contract = await openDocument(caterer.owner.api, event.id, 'contract');
  await app.open(caterer.owner);
  await app.navigate('SendDocument', { documentId: contract.id });
  await app.press(/^Sign in person/);
  await app.fill('Full name', 'Ciara Vale');
  await drawSignature(page);
  await app.press('Agree and sign');
  await expect(app.getByText(/^Signed · Ciara Vale/)).toBeVisible();
  for (const address of [event.contactEmail, caterer.owner.account.email]) {
    expect((await waitForEmail(address, /^Contract signed/)).attachments).toHaveLength(1);
  }
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a client signs by typing their name', async ({ caterer, page }) => {
    const { api } = caterer.owner;
    const event = await createEvent(api);
    await sendDocument(api, event.id, 'contract');
    await page.goto(await getClientPageUrl(api, event.id));
    await page.getByLabel('Full name').fill('Ciara Vale');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('link', { name: 'Download the signed copy' })).toBeVisible();
  });
});
