import { createFakeApi, FakeApiError } from '@dev/fakeApi';
import { buildInvoice } from '@dev/fakeApi/routes/billing';
import { buildDocument, SENT_DOCUMENT_FIELDS } from '@dev/fakeApi/routes/documents';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { InvoiceDetailScreen } from './InvoiceDetailScreen';

const SEND_ROUTE = 'POST /documents/:id/send';
const ISSUED_FIELDS = { status: 'outstanding', number: 'INV-2027-0001' };

async function renderInvoice(invoiceFields = {}, documentFields = {}, businessFields = {}) {
  const invoice = buildInvoice(invoiceFields);
  const document = buildDocument({ id: invoice.documentId, kind: 'invoice', ...documentFields });
  const fakeApi = createFakeApi({ invoices: [invoice], documents: [document] });
  Object.assign(fakeApi.state.account.business, businessFields);
  return renderScreen(InvoiceDetailScreen, { fakeApi, params: { invoiceId: invoice.id } });
}

it('shows the reduced rate', async () => {
  await renderInvoice();
  expect(await screen.findByText('VAT 9% (reduced rate)')).toBeOnTheScreen();
});

it('shows the tax number', async () => {
  await renderInvoice();
  expect(await screen.findByText(/IE6388047V is on this document/)).toBeOnTheScreen();
});

it('sends the previewed version to the recipients', async () => {
  const { fakeApi } = await renderInvoice();
  await pressButton('Send invoice');
  await screen.findByRole('button', { name: 'Resend' });
  expect(fakeApi.getCalls(SEND_ROUTE)[0].body).toMatchObject({
    recipients: ['maeve@client.example'],
    contentVersion: 'content-1',
  });
});

it('saves the tax number from the prompt of a blocked send', async () => {
  const { fakeApi } = await renderInvoice({ sellerTaxRegNo: '' });
  fakeApi.failNextCall(SEND_ROUTE, new FakeApiError(422, 'tax_reg_no_missing', 'Add the number.'));
  await pressButton('Send invoice');
  fireEvent.changeText(await screen.findByLabelText('VAT No.'), 'IE1234567T');
  await pressButton('Save and review');
  await waitFor(() => expect(fakeApi.state.business.taxRegNo).toBe('IE1234567T'));
});

it('disables the send while an edited draft reloads', async () => {
  const { fakeApi } = await renderInvoice();
  await pressButton(/Bill to/);
  const releaseResponse = fakeApi.holdNextResponse('GET /documents/:id');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Send invoice', disabled: true })).toBeOnTheScreen();
  releaseResponse();
  expect(await screen.findByRole('button', { name: 'Send invoice', disabled: false })).toBeOnTheScreen();
});

it('shows the error of a failed email', async () => {
  await renderInvoice(ISSUED_FIELDS, { deliveryState: 'failed', deliveryError: 'Mailbox full' });
  expect(await screen.findByText(/Mailbox full/)).toBeOnTheScreen();
});

it('shows the edited billing reference', async () => {
  await renderInvoice();
  await pressButton(/Bill to/);
  fireEvent.changeText(await screen.findByLabelText('Reference'), 'PO 77');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Reference')).not.toBeOnTheScreen());
  expect(await screen.findByText(/PO 77/)).toBeOnTheScreen();
});

it('saves the place of supply of an Indian business', async () => {
  await renderInvoice({}, {}, { country: 'IN' });
  await pressButton(/Bill to/);
  fireEvent.changeText(await screen.findByLabelText('Place of supply'), 'Rajasthan');
  await pressButton('Save');
  expect(await screen.findByText(/Rajasthan/)).toBeOnTheScreen();
});

it('sends only the edited field of the buyer', async () => {
  const { fakeApi } = await renderInvoice();
  await pressButton(/Bill to/);
  await userEvent.paste(await screen.findByLabelText('Reference'), 'PO 77');
  await pressButton('Save');
  await waitFor(() => expect(fakeApi.getCalls('PATCH /invoices/:id/buyer')[0]?.body).toEqual({ reference: 'PO 77' }));
});

it('opens the draft of a partial credit note', async () => {
  const { fakeApi, onNavigate } = await renderInvoice(ISSUED_FIELDS, SENT_DOCUMENT_FIELDS);
  await pressButton('Create a credit note');
  await userEvent.press(await screen.findByRole('radio', { name: 'Part of it' }));
  fireEvent.changeText(screen.getByLabelText('Amount'), '109');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Late service');
  await pressButton('Review and send');
  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('InvoiceDetail', { invoiceId: fakeApi.state.invoices[0].id }),
  );
  expect(fakeApi.getCalls('POST /invoices/:id/credit-notes')[0].body).toEqual({
    amount: '109',
    reason: 'Late service',
  });
});

it('shows when a confirmed reminder was sent', async () => {
  await renderInvoice(ISSUED_FIELDS, SENT_DOCUMENT_FIELDS);
  await pressButton('Send a reminder');
  await pressButton('Send');
  expect(await screen.findByText(/Last sent/)).toBeOnTheScreen();
});
