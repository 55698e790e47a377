import { createEvent } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { createShift } from '../support/kitchen.mjs';

test('crew see an event without money, and its P&L is not available', async ({ app, page, caterer }) => {
  const event = await createEvent(caterer.owner.api);
  await createShift(caterer.owner.api, { eventId: event.id, userId: caterer.crew.account.id });

  await app.open(caterer.crew);
  await app.press('Shifts', 'tab');
  await app.press(/Corrib Architects/);
  await expect(app.getByText('50 portions')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/€|\d\.\d\d|price|cost|revenue|profit|P&L/i, {
    useInnerText: true,
  });

  await app.navigate('EventProfit', { eventId: event.id });
  await expect(app.getByRole('heading', 'Not available')).toBeVisible();
});
