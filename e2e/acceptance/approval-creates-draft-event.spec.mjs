import { expect, test } from '../support/fixtures.mjs';
import { publishOrderPage, submitOrder } from '../support/orderPage.mjs';

test('approval creates a draft event and proposal with revenue of price × 50', async ({ app, page, caterer }) => {
  await submitOrder(page, await publishOrderPage(caterer.owner.api), `client.${caterer.owner.account.email}`);
  await app.open(caterer.owner);
  await app.press(/Corrib Architects/);
  await app.press('Approve');
  await app.press('Approve and open event');

  await app.press('P&L', 'tab');
  await expect(app.getByText(/50 guests · Draft/)).toBeVisible();
  await expect(app.getByRole('button', /^Revenue/)).toContainText('€2,900.00');
  await app.press('Docs', 'tab');
  await expect(app.getByRole('button', /^Proposal/)).toContainText('Draft');
});
