import { createEvent } from '../support/bookings.mjs';
import { createPackage, createRecipe } from '../support/library.mjs';
import { captureScreen, DETAIL_STATES, saveScreenshot, test } from './capture.mjs';
import { findId, openEventTab, scrollToTop, VIEWPORTS } from './steps.mjs';

const PASTED_LIST = `Name,Email,Meal,Allergies,Table
Rosa Delaney,rosa@guest.example,Hake,Walnuts,1
Peter Novak,peter@,Short rib,,1
,,,No eggs,2
Nuala Byrne,,,Coeliac,2
Yusuf Demir,yusuf@guest.example,,,3`;

async function openImport(app, session) {
  await app.navigate('GuestImport', { eventId: await findId(session, 'events', 'wedding') });
}

async function openImportReview(app, session) {
  await openImport(app, session);
  await app.fill(app.t('guests.import.paste'), PASTED_LIST);
  await app.press(app.t('common.continue'));
}

captureScreen('guests/allergens', { states: DETAIL_STATES, open: openEventTab('Halden', 'allergens') });
captureScreen('guests/allergens-notes', {
  open: openEventTab('wedding', 'allergens', (app) => scrollToTop(app.getByText(app.t('guests.notes.source')))),
});
captureScreen('guests/allergens-client-note', { open: openEventTab('Tolka', 'allergens') });
captureScreen('guests/allergens-narrow', {
  open: openEventTab('Halden', 'allergens', (app) => app.page.setViewportSize({ width: 320, height: 844 })),
});

test('guests/allergens-unverified', async ({ app, page, caterer }) => {
  const { api } = caterer.owner;
  const recipeIds = [(await createRecipe(api, { lines: [] })).id];
  const event = await createEvent(api, { packageId: (await createPackage(api, { recipeIds })).id });
  await app.open(caterer.owner);
  await app.navigate('EventDetail', { eventId: event.id, tab: 'allergens' });
  await app.getByText(app.t('guests.notes.emptyTitle')).waitFor();
  await saveScreenshot(page, 'guests/allergens-unverified.empty');
});

captureScreen('guests/totals', { states: DETAIL_STATES, open: openEventTab('wedding', 'guests') });
captureScreen('guests/no-guests', { open: openEventTab('Pembrook', 'guests') });
captureScreen('guests/list', {
  open: openEventTab('wedding', 'guests', (app) => scrollToTop(app.getByRole('searchbox'))),
});
captureScreen('guests/edit', { open: openEventTab('wedding', 'guests', (app) => app.press(/Ada Byrne/)) });
captureScreen('guests/edit-end', {
  open: openEventTab('wedding', 'guests', async (app) => {
    await app.press(/Ada Byrne/);
    await scrollToTop(app.getByText(app.t('guests.link.copyPersonal')));
  }),
});
captureScreen('guests/link', {
  open: openEventTab('wedding', 'guests', (app) => app.press(app.t('guests.link.title'))),
});
captureScreen('guests/import', { open: openImport });
captureScreen('guests/import-review', { open: openImportReview });
captureScreen('guests/import-review-row', {
  async open(app, session) {
    await openImportReview(app, session);
    await app.press(/Peter Novak/);
  },
});

test('guests/rsvp pages', async ({ page, demo }) => {
  const { api } = demo.owner;
  const eventId = await findId(demo.owner, 'events', 'wedding');
  const [guest] = (await api.get(`/guests?eventId=${eventId}&search=Katrin`)).results;
  await page.goto((await api.get(`/guests/${guest.id}/link`)).url);
  await saveScreenshot(page, 'guests/rsvp-answered.phone', { fullPage: true });
  await page.goto((await api.get(`/events/${eventId}/rsvp-link`)).url);
  await saveScreenshot(page, 'guests/rsvp.phone', { fullPage: true });
  await page.setViewportSize(VIEWPORTS.desktop);
  await saveScreenshot(page, 'guests/rsvp.desktop');
});
