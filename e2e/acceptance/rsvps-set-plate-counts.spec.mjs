import { expect, test } from '../support/fixtures.mjs';
import { acceptInvitation, createEventWithMealChoice } from '../support/guests.mjs';

test('RSVP meal choices set the plate counts and the food cost', async ({ app, browser, caterer }) => {
  test.slow();
  const event = await createEventWithMealChoice(caterer.owner.api);
  const guestPage = await browser.newPage({ javaScriptEnabled: false });
  for (let index = 0; index < 50; index += 1) {
    await guestPage.goto(event.rsvpUrl);
    await acceptInvitation(guestPage, { name: `Guest ${index}`, meal: index < 30 ? 'Short rib' : 'Miso hake' });
  }
  await guestPage.close();

  await app.open(caterer.owner);
  await app.navigate('EventDetail', { eventId: event.id });
  await app.press('Guests', 'tab');
  await expect(app.getByRole('progressbar', 'Short rib · 30 plates')).toBeVisible();
  await expect(app.getByRole('progressbar', 'Miso hake · 20 plates')).toBeVisible();

  await app.press('P&L', 'tab');
  // 30 × 4.00 + 20 × 2.50. An even split would cost 162.50.
  await expect(app.getByRole('button', /^Food/)).toContainText('€170.00');
});
