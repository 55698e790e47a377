import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildPackageOffer, buildPrefill } from '@dev/fakeApi/routes/requests';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation';

import { NewRequestScreen } from './NewRequestScreen';

const sendRequest = async () => pressButton('Send request');

function renderBookAgain(state) {
  const fakeApi = createFakeApi(state);
  return renderScreen(NewRequestScreen, { role: 'booker', params: { eventId: 'event-1' }, fakeApi });
}

it.each([
  ['Today’s price is €58.00 per head. Last time it was €55.00.', { previousPricePerHead: '55.00' }],
  ['No longer offered: Oysters', { unavailableDishNames: ['Oysters'] }],
  ['Autumn Table is no longer offered. Choose another package.', { unavailablePackageName: 'Autumn Table' }],
])('says "%s"', async (expectedText, prefill) => {
  await renderBookAgain({ prefill: buildPrefill(prefill) });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the server’s total', async () => {
  await renderBookAgain();
  expect(await screen.findByText('€5,057.60')).toBeOnTheScreen();
});

it('offers no price input', async () => {
  await renderBookAgain();
  await screen.findByLabelText('Guests');
  expect(screen.queryByLabelText('Price per head')).toBeNull();
});

it('replaces the dish of a course with one choice', async () => {
  await renderBookAgain();
  await userEvent.press(await screen.findByRole('radio', { name: /Celeriac soup/ }));
  expect(screen.getByRole('radio', { name: /Cured salmon/ })).not.toBeChecked();
});

it('fills in a past client', async () => {
  await renderScreen(NewRequestScreen, { role: 'booker' });
  await userEvent.press(await screen.findByRole('radio', { name: 'Northquay Legal' }));
  expect(screen.getByLabelText('Who is the event for?')).toHaveDisplayValue('Northquay Legal');
});

it('clears the form after sending', async () => {
  await renderBookAgain();
  await sendRequest();
  await screen.findByText('Sent and pending approval');
  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('');
});

it('sends the new price after the server reports a price change', async () => {
  const { fakeApi } = await renderBookAgain();
  await screen.findByText('Change package');
  fakeApi.state.packageOffers = [buildPackageOffer({ pricePerHead: '60.00' })];
  fakeApi.failNextCall('POST /requests', buildFieldError('pricePerHead', 'The price has just changed.'));
  await sendRequest();
  await screen.findByText('The price has just changed.');
  await sendRequest();
  await waitFor(() => expect(fakeApi.getCalls('POST /requests')[1]?.body.pricePerHead).toBe('60.00'));
});

it.each([
  ['Keep editing', 'The Boathouse'],
  ['Discard', buildPrefill().venue],
])('asks before Book again replaces typed answers, and "%s" leaves the venue %s', async (answer, expectedVenue) => {
  await renderScreen(NewRequestScreen, { role: 'booker' });
  await userEvent.paste(await screen.findByLabelText('Venue'), 'The Boathouse');
  await act(async () => navigationRef.setParams({ eventId: 'event-1' }));
  await pressButton(answer);
  await waitFor(() => expect(screen.getByLabelText('Venue')).toHaveDisplayValue(expectedVenue));
});
