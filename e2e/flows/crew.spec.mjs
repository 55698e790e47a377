import { createEvent, getLocalDate } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { createShift } from '../support/kitchen.mjs';

test('a crew member opens today’s scaled recipe and marks it done', async ({ app, caterer: { owner, crew } }) => {
  await createEvent(owner.api, { date: getLocalDate(0) });
  await app.open(crew);
  await app.press(/^Soda bread/);
  await expect(app.getByText('2.5 kg')).toBeVisible();
  await app.press('Mark as done');

  await expect.poll(() => owner.api.get('/prep-tasks')).toMatchObject({ results: [{ done: true }] });
});

test('a shift notification takes a crew member to the event', async ({ app, caterer: { owner, crew } }) => {
  const event = await createEvent(owner.api);
  await createShift(owner.api, { eventId: event.id, userId: crew.account.id, duty: 'Chef' });
  await app.open(crew);
  await app.press(/^Profile/, 'tab');
  await app.press(/^Notifications/);
  await app.press(/You have a new shift/);

  await expect(app.getByText('Your shift · Chef')).toBeVisible();
});
