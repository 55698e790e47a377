import { createRequest } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForEmail } from '../support/inbox.mjs';

async function changeHeadcount(app, headcount) {
  await app.press('Overview', 'tab');
  await app.press(/^Guests/);
  await app.fill('Guests', String(headcount));
  await app.press('Save');
  await expect(app.getByRole('textbox', 'Guests')).toHaveCount(0);
}

test('a wedding is approved, changed, invoiced, credited and reissued', async ({ app, caterer }) => {
  test.slow();
  const { api } = caterer.owner;
  const request = await createRequest(api, { headcount: 140, endClient: 'Okafor–Byrne' });
  const getEmailText = async (subjectPattern) => (await waitForEmail(request.contactEmail, subjectPattern)).text;
  await app.open(caterer.owner);
  await app.navigate('RequestDetail', { requestId: request.id });
  await app.press('Approve');
  await app.press('Approve and open event');

  await app.press('Menu', 'tab');
  await app.press('Add a charge or discount');
  await app.fill('Description', 'Wine');
  await app.fill('Quantity', '60');
  await app.fill('Unit price', '24');
  await app.press(/^Standard/, 'radio');
  await app.press('Save');
  await changeHeadcount(app, 152);

  await app.press('Docs', 'tab');
  await app.press('Create: Invoice');
  await app.press('Send invoice');
  // 152 × 58.00 at 9%, and 60 × 24.00 at 23%.
  expect(await getEmailText(/INV-\d{4}-0001/)).toContain('€11,380.64');

  await app.press('Record payment');
  await app.fill('Amount', '5000');
  await app.press('Save');
  await app.press('Create a credit note');
  await app.fill('Reason', 'Wrong headcount');
  await app.press('Review and send');
  await app.press('Send credit note');
  expect(await getEmailText(/CN-\d{4}-0001/)).toContain('€11,380.64');

  await app.press(/^Open the event/);
  await changeHeadcount(app, 150);
  await app.press('Back');
  await app.press('Reissue invoice');
  await app.press('Send invoice');
  const reissuedText = await getEmailText(/INV-\d{4}-0002/);
  expect(reissuedText).toContain('€11,254.20');
  expect(reissuedText).toContain('€6,254.20');

  const { totals } = await api.get('/tax-summary?dateFrom=2000-01-01&dateTo=2099-12-31');
  expect(totals.byRate).toMatchObject([
    { taxRate: '9', tax: '783.00' },
    { taxRate: '23', tax: '331.20' },
  ]);
});
