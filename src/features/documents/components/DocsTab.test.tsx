import { createFakeApi } from '@dev/fakeApi';
import { buildDocument, SENT_DOCUMENT_FIELDS } from '@dev/fakeApi/routes/documents';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, waitFor } from '@testing-library/react-native';

import { DocsTab } from './DocsTab';

function renderTab(documents = [], featuredKind) {
  return renderScreen(() => <DocsTab eventId="event-1" featuredKind={featuredKind} />, {
    fakeApi: createFakeApi({ documents }),
  });
}

it('creates the first draft of a kind and opens it', async () => {
  const { fakeApi, onNavigate } = await renderTab();
  await pressButton(/^Contract/);
  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(onNavigate).toHaveBeenCalledWith('SendDocument', { documentId: fakeApi.state.documents[0].id });
});

it('opens the featured proposal from its card', async () => {
  const proposal = buildDocument();
  const { onNavigate } = await renderTab([proposal], 'proposal');
  await pressButton('Review and send');
  expect(onNavigate).toHaveBeenCalledWith('SendDocument', { documentId: proposal.id });
});

it('flags a sent document whose details have changed', async () => {
  await renderTab([buildDocument({ ...SENT_DOCUMENT_FIELDS, isOutdated: true })]);
  expect(await screen.findByText('Details have changed')).toBeOnTheScreen();
});

it('opens an earlier version in the viewer', async () => {
  const firstVersion = buildDocument(SENT_DOCUMENT_FIELDS);
  const { onNavigate } = await renderTab([buildDocument({ version: 2 }), firstVersion]);
  await pressButton(/^Proposal · Version 1/);
  expect(onNavigate).toHaveBeenCalledWith('DocumentViewer', { documentId: firstVersion.id });
});

it('shares the new link after the old one is replaced', async () => {
  const { fakeApi, deviceServices } = await renderTab();
  await pressButton(/^Client’s link/);
  await pressButton('Replace link');
  await screen.findByText('Replace the client’s link?');
  await pressButton('Replace link');
  await screen.findByText(/^Link replaced/);
  await screen.findByText(fakeApi.state.clientPageUrl);
  await pressButton('Share');
  await waitFor(() => expect(deviceServices.shareText).toHaveBeenCalledWith(fakeApi.state.clientPageUrl));
});
