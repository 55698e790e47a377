import { createFakeApi } from '@dev/fakeApi';
import { buildBooking } from '@dev/fakeApi/routes/booker';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';

import { BookerEventsScreen } from './BookerEventsScreen';

const renderEvents = (state) => renderScreen(BookerEventsScreen, { role: 'booker', fakeApi: createFakeApi(state) });

it('shows why a request was declined', async () => {
  await renderEvents({
    bookings: [buildBooking({ requestStatus: 'declined', event: null, declineReason: 'Too far.' })],
  });
  expect(await screen.findByText('Too far.')).toBeOnTheScreen();
});

it('labels a draft event as approved', async () => {
  await renderEvents({ bookings: [buildBooking({ event: { id: 'event-1', status: 'draft' } })] });
  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

it('books a past event again', async () => {
  const { onNavigate } = await renderEvents();
  await pressButton('Book again');
  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'NewRequest', params: { eventId: 'event-1' } });
});
