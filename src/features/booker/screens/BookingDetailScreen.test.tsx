import { createFakeApi } from '@dev/fakeApi';
import { buildBooking } from '@dev/fakeApi/routes/booker';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { BookingDetailScreen } from './BookingDetailScreen';

function renderBooking(overrides) {
  const fakeApi = createFakeApi({ bookings: [buildBooking(overrides)] });
  return renderScreen(BookingDetailScreen, { role: 'booker', params: { requestId: 'request-1' }, fakeApi });
}

it('shows the total with tax', async () => {
  await renderBooking();
  expect(await screen.findByText('€5,057.60')).toBeOnTheScreen();
});

it.each(['quoted', 'confirmed'])('opens the client’s page of a %s event to sign and pay', async (status) => {
  const event = { id: 'event-1', status };
  const { deviceServices } = await renderBooking({ event, clientPageUrl: 'https://tureen.example/client/token' });
  await userEvent.press(await screen.findByText('Sign and pay'));
  expect(deviceServices.openUrl).toHaveBeenCalledWith('https://tureen.example/client/token');
});

it('shares the RSVP link', async () => {
  const { deviceServices } = await renderBooking({ rsvpUrl: 'https://tureen.example/rsvp/token' });
  await userEvent.press(await screen.findByText('Collect RSVPs'));
  expect(deviceServices.shareText).toHaveBeenCalledWith('https://tureen.example/rsvp/token');
});
