import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures.mjs';
import { acceptInvitation, createEventWithMealChoice } from '../support/guests.mjs';
import { findLink, waitForEmail } from '../support/inbox.mjs';

test('an imported guest is invited by email, answers and changes the answer', async ({ app, page, caterer }) => {
  const event = await createEventWithMealChoice(caterer.owner.api);
  const email = `${randomUUID()}@guest.example`;
  await app.open(caterer.owner);
  await app.navigate('EventDetail', { eventId: event.id, tab: 'guests' });
  await app.press('Import a list');
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Choose a file');
  const buffer = Buffer.from(`Our dinner\n\nNAME;E-Mail;Allergies\nAnn Lee;${email};sesame`);
  await (await fileChooser).setFiles({ name: 'guests.csv', mimeType: 'text/csv', buffer });
  await app.press('Import 1 guest');
  await app.press('Invite 1 guest by email');
  await app.press('Send');

  await page.goto(findLink(await waitForEmail(email, /invited/)));
  await expect(page.getByLabel('Allergies and dietary needs')).toHaveValue('sesame');
  await acceptInvitation(page, { meal: 'Short rib' });
  await page.getByText('Change your answer', { exact: true }).click();
  await acceptInvitation(page, { meal: 'Miso hake', dietary: 'no kiwi' });

  const { results } = await caterer.owner.api.get(`/guests?eventId=${event.id}`);
  expect(results).toMatchObject([{ name: 'Ann Lee', rsvp: 'yes', dietary: 'no kiwi' }]);
});
