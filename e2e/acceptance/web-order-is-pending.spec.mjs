import { expect, test } from '../support/fixtures.mjs';
import { waitForEmail } from '../support/inbox.mjs';
import { publishOrderPage, submitOrder } from '../support/orderPage.mjs';

test('a web order for 50 guests is pending, and nothing is booked or charged', async ({ app, page, caterer }) => {
  const clientEmail = `client.${caterer.owner.account.email}`;
  await submitOrder(page, await publishOrderPage(caterer.owner.api), clientEmail);
  await expect(page.getByRole('heading', { name: 'Sent and pending approval' })).toBeVisible();
  expect((await waitForEmail(clientEmail, /pending approval/)).text).toContain('€3,161.00');

  await app.open(caterer.owner);
  await expect(app.getByRole('radio', /^Pending/)).toBeChecked();
  await expect(app.getByRole('button', /Corrib Architects/)).toContainText('50 guests');
  // Every payment belongs to an event.
  expect((await caterer.owner.api.get('/events')).results).toEqual([]);
});
