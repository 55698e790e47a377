import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildGuest, buildGuestSummary } from '@dev/fakeApi/routes/guests';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { GuestsTab } from './GuestsTab';

const Tab = () => <GuestsTab eventId="event-1" />;

async function renderTab(state = {}) {
  const fakeApi = createFakeApi({ guests: [buildGuest()], ...state });
  await renderScreen(Tab, { fakeApi });
  return fakeApi;
}

it('shows the plate count of each meal', async () => {
  await renderTab();
  expect(await screen.findByRole('progressbar', { name: 'Short rib · 30 plates' })).toBeOnTheScreen();
});

it('warns when more guests accept than were booked', async () => {
  await renderTab({ guestSummary: buildGuestSummary({ excessCount: 3 }) });
  expect(await screen.findByText(/^3 more guests are coming than were booked/)).toBeOnTheScreen();
});

it('filters the guests by answer', async () => {
  await renderTab({ guests: [buildGuest(), buildGuest({ name: 'Ben Cole', rsvp: 'no' })] });
  await userEvent.press(await screen.findByRole('radio', { name: 'Not coming' }));
  expect(await screen.findByText('Ben Cole')).toBeOnTheScreen();
  expect(screen.queryByText('Ann Lee')).not.toBeOnTheScreen();
});

it('adds a guest', async () => {
  await renderTab();
  await pressButton('Add a guest');
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Ben Cole');
  await pressButton('Save');
  expect(await screen.findByText('Ben Cole')).toBeOnTheScreen();
});

it('shows a refused value at its field', async () => {
  const fakeApi = await renderTab();
  fakeApi.failNextCall('POST /guests', buildFieldError('name', 'Enter a name.'));
  await pressButton('Add a guest');
  await pressButton('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('sends only the fields that were edited', async () => {
  const fakeApi = await renderTab();
  await pressButton(/Ann Lee/);
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Ann Cole');
  await pressButton('Save');
  await waitFor(() => expect(fakeApi.getCalls('PATCH /guests/:id')[0]?.body).toEqual({ name: 'Ann Cole' }));
});

it('sends invitations after a confirmation', async () => {
  await renderTab();
  await pressButton('Invite 6 guests by email');
  await pressButton('Send');
  expect(await screen.findByText('Sending 6 emails')).toBeOnTheScreen();
});

it('replaces the shared link after a confirmation', async () => {
  const fakeApi = await renderTab();
  await pressButton('RSVP link');
  await pressButton('Replace link');
  await pressButton('Replace link');
  await screen.findByText('Link replaced');
  expect(await screen.findByText(fakeApi.state.rsvpLink.url)).toBeOnTheScreen();
});

it('offers no changes on a closed event', async () => {
  await renderTab({ guestSummary: buildGuestSummary({ isEditable: false, isRsvpOpen: false }) });
  await screen.findByText('Ann Lee');
  expect(screen.queryAllByRole('button')).toEqual([]);
});
