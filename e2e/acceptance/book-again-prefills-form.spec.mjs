import { createRequest, getLocalDate } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { publishOrderPage } from '../support/orderPage.mjs';

async function createCompletedBooking({ owner, booker }) {
  await publishOrderPage(owner.api);
  const [offer] = (await booker.api.get('/questionnaire/packages')).results;
  const answers = { packageId: offer.package.id, date: getLocalDate(0), dietary: 'No kiwi' };
  const request = await createRequest(booker.api, answers);
  const { eventId } = await owner.api.post(`/requests/${request.id}/approve`, {});
  await owner.api.post(`/events/${eventId}/confirm`);
  await owner.api.post(`/events/${eventId}/complete`);
}

test.beforeEach(async ({ app, caterer }) => {
  await createCompletedBooking(caterer);
  await app.open(caterer.booker);
  await app.press(/Corrib Architects/);
  await app.press('Book again');
});

test('Book again prefills everything except the date', async ({ app }) => {
  await expect(app.getByRole('button', /^Winter Table/)).toContainText('€58.00 per head');
  await expect(app.getByRole('button', 'Service time')).toContainText('12:00');
  await expect(app.getByRole('textbox', 'Guests')).toHaveValue('50');
  await expect(app.getByRole('radio', /Cured salmon/)).toBeChecked();
  await expect(app.getByRole('textbox', 'Allergies and dietary needs')).toHaveValue('No kiwi');
  await expect(app.getByRole('textbox', 'Who is the event for?')).toHaveValue('Corrib Architects');
  await expect(app.getByRole('textbox', 'Venue')).toHaveValue('The Print Loft');
  await expect(app.getByRole('button', 'Date')).toHaveText('Choose');
});

test('a repeated booking needs only a date, and waits for approval', async ({ app, caterer }) => {
  await app.press('Date');
  await app.press('Next month');
  await app.press(/\b15\b/);
  await app.press('Send request');

  await expect(app.getByText(/is checking the date and menu/)).toBeVisible();
  expect((await caterer.owner.api.get('/requests/overview')).pendingCount).toBe(1);
});
