import { createPackage } from '../support/library.mjs';
import { captureScreen, DETAIL_STATES, LIST_STATES, saveScreenshot, test } from './capture.mjs';
import { findId } from './steps.mjs';

async function openRequest(app, session, search = 'Corrib') {
  await app.navigate('RequestDetail', { requestId: await findId(session, 'requests', search) });
}

function captureRequestAction(name, ...labelKeys) {
  captureScreen(`requests/${name}`, {
    async open(app, session) {
      await openRequest(app, session, name === 'edit' ? 'Corrib' : 'Northquay');
      for (const labelKey of labelKeys) {
        await app.press(app.t(labelKey));
      }
    },
  });
}

captureScreen('requests/list', { states: LIST_STATES });
captureScreen('requests/search', {
  async open(app) {
    await app.press(app.t('common.search'));
    await app.getByRole('searchbox').fill('Lantern');
  },
});

test('requests/no-requests', async ({ app, page, caterer }) => {
  await createPackage(caterer.owner.api);
  await app.open(caterer.owner);
  await app.getByText(app.t('requests.empty.title')).waitFor();
  await saveScreenshot(page, 'requests/no-requests.empty');
});

captureScreen('requests/detail', { states: DETAIL_STATES, open: openRequest });
captureScreen('requests/approved', { open: (app, session) => openRequest(app, session, 'Marlowe') });
captureScreen('requests/declined', { open: (app, session) => openRequest(app, session, 'Glenmore') });
captureRequestAction('approve', 'requests.approve.action');
captureRequestAction('find-client', 'requests.approve.action', 'requests.approve.findClient');
captureRequestAction('decline', 'requests.decline.action');
captureRequestAction('edit', 'requests.detail.editMenu');
captureScreen('requests/new-with-errors', {
  async open(app) {
    await app.press(app.t('tabs.NewRequest'));
    await app.press(app.t('common.save'));
  },
});
