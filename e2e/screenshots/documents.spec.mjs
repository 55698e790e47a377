import { createEvent } from '../support/bookings.mjs';
import { drawSignature, getClientPageUrl, sendDocument } from '../support/documents.mjs';
import { captureScreen, DETAIL_STATES, saveScreenshot, test } from './capture.mjs';
import { findId, openAndPress, openEventTab, openWithFields, VIEWPORTS } from './steps.mjs';

function openDemoDocument(routeName, search, kind) {
  return async (app, session) => {
    const documents = await session.api.get(`/events/${await findId(session, 'events', search)}/documents`);
    await app.navigate(routeName, { documentId: documents.find((document) => document.kind === kind).id });
  };
}

function captureSendState(name, search, fields) {
  const open = openWithFields(openDemoDocument('SendDocument', search, 'proposal'), '**/api/v1/documents/*', fields);
  captureScreen(`documents/${name}`, { open });
}

captureScreen('documents/tab', { states: DETAIL_STATES, open: openEventTab('Halden', 'docs') });

captureScreen('documents/tab-unsent', { open: openEventTab('Pembrook', 'docs') });
captureScreen('documents/client-link', {
  async open(app, session) {
    await openEventTab('Halden', 'docs')(app, session);
    await app.getByText(app.t('documents.link.title')).click();
  },
});

captureScreen('documents/send', {
  states: DETAIL_STATES,
  open: openDemoDocument('SendDocument', 'Pembrook', 'proposal'),
});
captureScreen('documents/signed', { open: openDemoDocument('SendDocument', 'Halden', 'contract') });
captureSendState('outdated', 'Saltmarsh', { isOutdated: true });
captureSendState('failed', 'Pembrook', {
  deliveryState: 'failed',
  deliveryError: 'The mail server refused maeve@client.example. Check the address and try again.',
});

captureScreen('documents/queued', {
  async open(app, session) {
    await openDemoDocument('SendDocument', 'Pembrook', 'proposal')(app, session);
    await app.getByText(app.t('documents.printedNoteHelp')).scrollIntoViewIfNeeded();
    await app.waitUntilLoaded();
    await app.page.context().setOffline(true);
    await app.press(app.t('documents.send.proposal'));
  },
});

captureScreen('documents/add-recipient', {
  async open(app, session) {
    await openDemoDocument('SendDocument', 'Pembrook', 'proposal')(app, session);
    await app.press(app.t('documents.addRecipient'));
  },
});

captureScreen('documents/no-preview', {
  async open(app, session) {
    await app.page.route('**/api/v1/documents/*/pages', (route) => route.abort());
    await openDemoDocument('SendDocument', 'Marlowe', 'proposal')(app, session);
  },
});
captureScreen('documents/actions', {
  open: openAndPress(openDemoDocument('SendDocument', 'Saltmarsh', 'proposal'), 'common.moreActions'),
});
captureScreen('documents/viewer', {
  states: DETAIL_STATES,
  open: openDemoDocument('DocumentViewer', 'Halden', 'contract'),
});

captureScreen('documents/sign-in-person', {
  async open(app, session) {
    await openDemoDocument('SignContract', 'Halden', 'contract')(app, session);
    await app.fill(app.t('common.fullName'), 'Maeve Doran');
    await drawSignature(app.page);
  },
});

test('documents/client-page', async ({ caterer, page }) => {
  async function saveState(state) {
    const phoneViewport = page.viewportSize();
    await saveScreenshot(page, `documents/client-page.${state}`, { fullPage: true });
    await page.setViewportSize(VIEWPORTS.desktop);
    await saveScreenshot(page, `documents/client-page-desktop.${state}`, { fullPage: true });
    await page.setViewportSize(phoneViewport);
  }

  test.slow();
  const { api } = caterer.owner;
  const event = await createEvent(api, { title: 'Corrib & Vale Architects dinner' });
  await sendDocument(api, event.id, 'proposal');
  await page.goto(await getClientPageUrl(api, event.id));
  await saveState('proposal');

  const firstContract = await sendDocument(api, event.id, 'contract');
  await api.post(`/documents/${firstContract.id}/revise`);
  await page.reload();
  await saveState('superseded');

  await sendDocument(api, event.id, 'contract');
  await page.reload();
  await page.getByRole('textbox').fill('Ciara Vale');
  await drawSignature(page);
  await saveState('drawn');
  await page.getByRole('radio').last().check();
  await saveState('typed');

  await page.getByRole('radio').first().check();
  await page.getByRole('textbox').press('Enter');
  await page.locator('a[download]').waitFor();
  await saveState('signed');

  await api.post(`/events/${event.id}/cancel`, { reason: 'The client postponed it.' });
  await page.reload();
  await saveState('cancelled');

  await api.post(`/events/${event.id}/client-link`);
  await page.reload();
  await saveState('revoked');
});
