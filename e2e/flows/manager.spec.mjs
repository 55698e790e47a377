import { createRequest } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForEmail } from '../support/inbox.mjs';

test('a manager approves a request and sends its proposal', async ({ app, caterer: { owner, manager } }) => {
  const { contactEmail } = await createRequest(owner.api);
  await app.open(manager);
  await app.press(/Corrib Architects/);
  await app.press('Approve');
  await app.press('Approve and open event');
  await app.press('Review proposal');
  await app.press('Send proposal');

  expect((await waitForEmail(contactEmail, /Your proposal/)).text).toContain('€3,161.00');
});

test('a manager’s settings leave out what only an owner may use', async ({ app, caterer: { manager } }) => {
  await app.open(manager);
  await app.press(/^More/, 'tab');
  await app.press('Settings');
  await expect(app.getByRole('button', /^Business profile/)).toBeVisible();
  await expect(app.getByRole('button', /^(Accounting|Export all data)/)).toHaveCount(0);

  await app.press(/^Payments/);
  await expect(app.getByText('Only an owner can manage bank details and the payment link.')).toBeVisible();
});
