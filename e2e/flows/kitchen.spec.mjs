import { createEvent } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForEmail } from '../support/inbox.mjs';
import { createShift } from '../support/kitchen.mjs';

test('Email to crew delivers the prep sheet and the calendar file', async ({ app, caterer }) => {
  await createEvent(caterer.owner.api);
  await app.open(caterer.owner);
  await app.press('Kitchen', 'tab');
  await app.press('Email to crew');
  await app.press('Send to 1 person');

  const email = await waitForEmail(caterer.crew.account.email, /Prep plan/);
  expect(email.attachments.map(({ contentType }) => contentType)).toEqual(['application/pdf', 'text/calendar']);
});

test('the roster asks before it assigns overlapping shifts, then emails the crew member', async ({ app, caterer }) => {
  const { api } = caterer.owner;
  const lunch = await createEvent(api, { title: 'Board lunch' });
  await createEvent(api, { title: 'Book launch' });
  await createShift(api, { eventId: lunch.id, userId: caterer.crew.account.id });

  await app.open(caterer.owner);
  await app.navigate('Roster');
  await app.press('Add shift');
  await app.press('Event');
  await app.press(/Book launch/, 'radio');
  await app.press('Person');
  await app.press(/Kit Moran/, 'radio');
  await app.fill('Hourly rate', '20');
  await app.press('Save');
  await expect(app.getByText(/Kit Moran is already working at Board lunch/)).toBeVisible();
  await app.press('Assign anyway');

  await expect(app.getByText('2 shifts · 12 h')).toBeVisible();
  expect((await waitForEmail(caterer.crew.account.email, /new shift · Book launch/)).text).toContain('09:00 – 15:00');
});
