import { captureScreen, DETAIL_STATES, LIST_STATES } from './capture.mjs';
import { findId } from './steps.mjs';

const role = 'booker';

async function openBooking(app, session, search = 'Marlowe') {
  await app.navigate('BookingDetail', { requestId: await findId(session, 'bookings', search) });
}

async function bookAgain(app, session) {
  await openBooking(app, session);
  await app.getByText(app.t('booker.price')).waitFor();
  await app.press(app.t('requests.form.bookAgain'));
}

captureScreen('booker/events', { role, states: LIST_STATES });
captureScreen('booker/detail', { role, states: DETAIL_STATES, open: openBooking });
captureScreen('booker/pending', { role, open: (app, session) => openBooking(app, session, 'Corrib') });
captureScreen('booker/declined', { role, open: (app, session) => openBooking(app, session, 'Skellig') });
captureScreen('booker/new-request', {
  role,
  states: LIST_STATES,
  open: (app) => app.navigate('Tabs', { screen: 'NewRequest' }),
});
captureScreen('booker/book-again', { role, open: bookAgain });
captureScreen('booker/past-clients', {
  role,
  async open(app, session) {
    await bookAgain(app, session);
    await app.getByRole('button', app.t('requests.form.language')).scrollIntoViewIfNeeded();
  },
});
