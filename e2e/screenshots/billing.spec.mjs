import { createEvent, getLocalDate } from '../support/bookings.mjs';
import { getClientPageUrl } from '../support/documents.mjs';
import { captureScreen, DETAIL_STATES, LIST_STATES, saveScreenshot, test } from './capture.mjs';
import { findId, openAndPress, openEventTab, VIEWPORTS } from './steps.mjs';

const openInvoice = (search) => async (app, session) => {
  const { invoices } = await session.api.get(`/events/${await findId(session, 'events', search)}/billing`);
  await app.navigate('InvoiceDetail', { invoiceId: invoices[0].id });
};

// The header also has a "More actions" button, so this waits for the action bar.
const openUnpaidPayments = openEventTab('Marlowe', 'payments', (app) =>
  app.getByRole('button', app.t('billing.actions.record_payment')).waitFor(),
);

captureScreen('billing/invoices', { states: LIST_STATES, open: (app) => app.navigate('Invoices') });
captureScreen('billing/tax-summary', { states: LIST_STATES, open: (app) => app.navigate('TaxSummary') });
captureScreen('billing/docs', { open: openEventTab('Halden', 'docs') });
captureScreen('billing/draft-invoice', { states: DETAIL_STATES, open: openInvoice('Halden') });
captureScreen('billing/overdue-invoice', { open: openInvoice('Northquay') });
captureScreen('billing/credit-note', { open: openInvoice('Larkfield') });
captureScreen('billing/buyer-sheet', { open: openAndPress(openInvoice('Halden'), 'billing.buyer.title') });
captureScreen('billing/credit-sheet', { open: openAndPress(openInvoice('Northquay'), 'billing.credit.create') });
captureScreen('billing/reminder-dialog', { open: openAndPress(openInvoice('Northquay'), 'billing.reminder.title') });
captureScreen('billing/payments', { states: DETAIL_STATES, open: openEventTab('Halden', 'payments') });
captureScreen('billing/payments-unsigned', { open: openEventTab('Pembrook', 'payments') });
captureScreen('billing/payment-actions', {
  open: openAndPress(openUnpaidPayments, 'common.moreActions'),
});
captureScreen('billing/request-dialog', {
  open: openAndPress(openUnpaidPayments, 'common.moreActions', 'billing.actions.request_balance'),
});
captureScreen('billing/payment-sheet', {
  open: openAndPress(openEventTab('Halden', 'payments'), 'billing.methods.card'),
});
captureScreen('billing/record-sheet', {
  open: openAndPress(openEventTab('Marlowe', 'payments'), 'billing.actions.record_payment'),
});
captureScreen('billing/refund-sheet', {
  open: openAndPress(openEventTab('Halden', 'payments'), 'billing.methods.card', 'billing.refund.title'),
});

test('billing/tax-number-sheet', async ({ app, page, caterer: { owner } }) => {
  await owner.api.patch('/business', { taxRegNo: '' });
  await owner.api.post(`/events/${(await createEvent(owner.api)).id}/invoices`, {});
  await app.open(owner);
  await openAndPress(openInvoice('Corrib'), 'documents.send.invoice')(app, owner);
  await app.getByRole('button', app.t('billing.taxNumber.save')).hover();
  await saveScreenshot(page, 'billing/tax-number-sheet.loaded');
});

test('billing/settlement-sheet', async ({ app, page, caterer: { owner } }) => {
  const { id } = await createEvent(owner.api);
  await owner.api.post(`/events/${id}/payments`, { amount: '948.30', method: 'transfer', date: getLocalDate(0) });
  await owner.api.post(`/events/${id}/cancel`, { reason: 'Venue closed' });
  await app.open(owner);
  await openAndPress(openEventTab('Corrib', 'payments'), 'billing.actions.settle_cancellation')(app, owner);
  await app.fill(app.t('billing.settlement.keptAmount', { taxLabel: 'VAT' }), '545');
  await app
    .getByText(/403|٤٠٣/)
    .last()
    .hover();
  await saveScreenshot(page, 'billing/settlement-sheet.loaded');
});

test('billing/client-page', async ({ page, demo: { owner } }) => {
  for (const [state, search] of Object.entries({ locked: 'Saltmarsh', paid: 'Halden', due: 'Marlowe' })) {
    await page.goto(await getClientPageUrl(owner.api, await findId(owner, 'events', search)));
    await saveScreenshot(page, `billing/client-page.${state}`, { fullPage: true });
  }
  await page.setViewportSize(VIEWPORTS.desktop);
  await saveScreenshot(page, 'billing/client-page-desktop.due', { fullPage: true });
});
