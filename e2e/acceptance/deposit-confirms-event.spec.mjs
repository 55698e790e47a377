import { createEvent } from '../support/bookings.mjs';
import { drawSignature } from '../support/documents.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { findLink, waitForEmail } from '../support/inbox.mjs';

test('a deposit paid by card after the contract is signed confirms the event', async ({ app, caterer, context }) => {
  const event = await createEvent(caterer.owner.api);
  const clientPage = await context.newPage();
  await app.open(caterer.owner);

  await test.step('the owner sends the contract', async () => {
    await app.navigate('EventDetail', { eventId: event.id, tab: 'docs' });
    await app.press(/^Contract/);
    await app.press('Send contract');
    await expect(app.getByText(/^Sent · To 1 person/)).toBeVisible();
  });

  await test.step('the client signs from the emailed link', async () => {
    await clientPage.goto(findLink(await waitForEmail(event.contactEmail, /ready to sign/)));
    await clientPage.getByLabel('Full name').fill('Ciara Vale');
    await drawSignature(clientPage);
    await clientPage.getByRole('button', { name: 'Agree and sign' }).click();
    await expect(clientPage.getByRole('heading', { name: 'Contract signed' })).toBeVisible();
  });

  await test.step('the owner requests the deposit', async () => {
    await app.open();
    await app.navigate('EventDetail', { eventId: event.id, tab: 'payments' });
    await app.press('Request deposit');
    await app.press('Send request');
    await expect(app.getByText(/^Pending$/)).toBeVisible();
  });

  await test.step('the client pays with the test card', async () => {
    await clientPage.reload();
    await clientPage.getByLabel('Card number').fill('4242 4242 4242 4242');
    await clientPage.getByLabel('Expiry date').fill('12/40');
    await clientPage.getByLabel('Security code').fill('123');
    await clientPage.getByRole('button', { name: /^Pay €/ }).click();
    await expect(clientPage.getByText('Your event is confirmed.')).toBeVisible();
  });

  await app.open();
  await app.navigate('EventDetail', { eventId: event.id, tab: 'payments' });
  await expect(app.getByText(/^Paid$/)).toBeVisible();
  await expect(app.getByText(/Confirmed$/)).toBeVisible();
});
