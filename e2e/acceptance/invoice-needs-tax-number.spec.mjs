import { createEvent } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForEmail } from '../support/inbox.mjs';

test('sending an invoice is blocked with a prompt until the tax number is added', async ({ app, caterer }) => {
  const { api } = caterer.owner;
  await api.patch('/business', { taxRegNo: '' });
  const event = await createEvent(api);
  await app.open(caterer.owner);
  await app.navigate('EventDetail', { eventId: event.id, tab: 'docs' });
  await app.press('Create: Invoice');
  await expect(app.getByText('VAT 9% (reduced rate)')).toBeVisible();

  await app.press('Send invoice');
  await expect(app.getByRole('heading', 'Add your VAT No. to send')).toBeVisible();
  expect((await api.get('/invoices')).results).toEqual([]);

  await app.fill('VAT No.', 'IE6388047V');
  await app.press('Save and review');
  await expect(app.getByText('VAT No. IE6388047V is on this document')).toBeVisible();
  await app.press('Send invoice');
  const email = await waitForEmail(event.contactEmail, /^Invoice INV-\d{4}-0001/);
  expect(email.text).toContain('€3,161.00');
  expect(email.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
});
