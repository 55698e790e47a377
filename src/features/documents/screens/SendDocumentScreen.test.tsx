import { createFakeApi, FakeApiError } from '@dev/fakeApi';
import { buildDocument, SENT_DOCUMENT_FIELDS } from '@dev/fakeApi/routes/documents';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, screen, userEvent } from '@testing-library/react-native';

import { syncWithServer } from '@/offline/replay';

import { SendDocumentScreen } from './SendDocumentScreen';

const SEND_ROUTE = 'POST /documents/:id/send';
const UNKNOWN_DELIVERY_FIELDS = { deliveryState: 'unknown', isFrozen: true, isReleased: true };

async function renderDocument(overrides = {}) {
  const document = buildDocument(overrides);
  const fakeApi = createFakeApi({ documents: [document] });
  const context = await renderScreen(SendDocumentScreen, { params: { documentId: document.id }, fakeApi });
  await screen.findByText('PDF preview · 2 pages');
  return { ...context, document };
}

it('shows the tax line', async () => {
  await renderDocument();
  expect(screen.getByText('VAT 9% (reduced rate)')).toBeOnTheScreen();
});

it('sends the recipients, the note and the previewed version', async () => {
  const { fakeApi } = await renderDocument();
  await pressButton('Add a recipient');
  await userEvent.paste(await screen.findByLabelText('Email'), ' Sam@client.example');
  await pressButton('Add');
  await userEvent.paste(screen.getByLabelText('Personal note'), 'See you on Friday');
  await pressButton('Send proposal');
  await screen.findByText(/^Sent · To 2 people/);
  expect(fakeApi.getCalls(SEND_ROUTE)[0].body).toEqual({
    recipients: ['maeve@client.example', 'sam@client.example'],
    note: 'See you on Friday',
    contentVersion: 'content-1',
    isResend: false,
  });
});

it('disables the send without a recipient', async () => {
  await renderDocument();
  await pressButton('Remove maeve@client.example');
  expect(screen.getByRole('button', { name: 'Send proposal' })).toBeDisabled();
});

it('shows an offline send as pending until it is replayed', async () => {
  const { fakeApi, store } = await renderDocument({ kind: 'contract' });
  fakeApi.state.isReachable = false;
  await pressButton('Send contract');
  expect(await screen.findByText(/^Pending/)).toBeOnTheScreen();
  fakeApi.state.isReachable = true;
  await act(() => store.dispatch(syncWithServer()));
  expect(await screen.findByText(/^Sent/)).toBeOnTheScreen();
});

it('does not queue a team document', async () => {
  const { fakeApi } = await renderDocument({ kind: 'beo', totals: null });
  fakeApi.state.isReachable = false;
  await pressButton('Send event order');
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

async function sendStaleProposal() {
  const { fakeApi } = await renderDocument();
  fakeApi.failNextCall(SEND_ROUTE, new FakeApiError(409, 'stale_document', 'This document has changed.'));
  await pressButton('Send proposal');
}

it('shows the message of a refused send', async () => {
  await sendStaleProposal();
  expect(await screen.findByText(/This document has changed\./)).toBeOnTheScreen();
});

it('allows another send after a refusal', async () => {
  await sendStaleProposal();
  await screen.findByText(/This document has changed\./);
  expect(await screen.findByRole('button', { name: 'Send proposal', disabled: false })).toBeOnTheScreen();
});

it('polls a send in progress until it fails', async () => {
  const { document } = await renderDocument({ deliveryState: 'sending', isFrozen: true });
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  Object.assign(document, { deliveryState: 'failed', deliveryError: 'Check the addresses.' });
  expect(await screen.findByText('Not sent · Check the addresses.', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it('labels a document that may have been sent', async () => {
  await renderDocument(UNKNOWN_DELIVERY_FIELDS);
  expect(screen.getByText('May have been sent')).toBeOnTheScreen();
});

it('resends a document that may have been sent', async () => {
  const { fakeApi } = await renderDocument(UNKNOWN_DELIVERY_FIELDS);
  await pressButton('Resend');
  await screen.findByText(/^Sent/);
  expect(fakeApi.getCalls(SEND_ROUTE)[0].body.isResend).toBe(true);
});

it('opens a new version of an outdated document', async () => {
  const { fakeApi, onNavigate } = await renderDocument({ ...SENT_DOCUMENT_FIELDS, isOutdated: true });
  await pressButton('New version');
  await screen.findByRole('button', { name: 'New version', disabled: false });
  const newVersion = fakeApi.state.documents.find(({ version }) => version === 2);
  expect(onNavigate).toHaveBeenCalledWith('SendDocument', { documentId: newVersion.id });
});

it('discards a new version after a confirmation', async () => {
  const { fakeApi } = await renderDocument({ version: 2 });
  await pressButton('More actions');
  await pressButton('Discard draft');
  await pressButton('Discard');
  await screen.findByText('Previous screen');
  expect(fakeApi.state.documents).toEqual([]);
});

it('does not offer to send the draft proposal of a closed event', async () => {
  await renderDocument({ isEventOpen: false });
  expect(screen.getByRole('button', { name: 'Send proposal' })).toBeDisabled();
});
