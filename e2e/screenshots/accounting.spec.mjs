import { connectProvider } from '../support/accounting.mjs';
import { captureScreen, DETAIL_STATES, LIST_STATES, saveScreenshot, test } from './capture.mjs';

captureScreen('accounting/accounting', { states: LIST_STATES, open: (app) => app.navigate('Accounting') });
captureScreen('accounting/mapping', { states: DETAIL_STATES, open: (app) => app.navigate('AccountingMapping') });

captureScreen('accounting/actions', {
  async open(app) {
    await app.navigate('Accounting');
    await app.press(app.t('common.moreActions'));
  },
});

captureScreen('accounting/failed-invoice', {
  async open(app, { api }) {
    const [{ invoiceId }] = (await api.get('/accounting/syncs?status=failed')).results;
    await app.navigate('InvoiceDetail', { invoiceId });
  },
});

test('accounting/setup', async ({ app, page, caterer }) => {
  await app.open(caterer.owner);
  await app.navigate('Accounting');
  const consentPage = await connectProvider(app, 'Xero', 'Demo Books');
  await saveScreenshot(consentPage, 'accounting/callback-page.loaded');
  await consentPage.close();
  await app.press(app.t('accounting.actions.needs_organisation'));
  await app.getByRole('radio', 'Demo Books').hover();
  await saveScreenshot(page, 'accounting/organisations.loaded');
});
