import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildEvent } from '@dev/fakeApi/routes/events';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { EventDetailScreen } from './EventDetailScreen';

async function renderEvent({ event, ...state } = {}) {
  const fakeApi = createFakeApi({ events: [buildEvent({ id: 'event-1', ...event })], ...state });
  return renderScreen(EventDetailScreen, { params: { eventId: 'event-1' }, fakeApi });
}

it('sends only the edited field', async () => {
  const { fakeApi } = await renderEvent();
  await pressButton(/^Guests/);
  await userEvent.paste(await screen.findByDisplayValue('120'), '152');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(fakeApi.getCalls('PATCH /events/:id')[0].body).toEqual({ headcount: 152 });
});

it('shows a refused value at its field', async () => {
  const { fakeApi } = await renderEvent();
  fakeApi.failNextCall('PATCH /events/:id', buildFieldError('headcount', 'The minimum is 40.'));
  await pressButton(/^Guests/);
  await pressButton('Save');
  expect(await screen.findByText('The minimum is 40.')).toBeOnTheScreen();
});

it('names the deposit in the next step', async () => {
  await renderEvent({ event: { status: 'contracted', nextStep: 'request_deposit' } });
  expect(await screen.findByText(/A deposit of €2,275.92 confirms/)).toBeOnTheScreen();
});

it('confirms without a deposit after asking', async () => {
  await renderEvent();
  await pressButton('More actions');
  await pressButton('Confirm without deposit');
  await pressButton('Confirm event');
  expect(await screen.findByText('Send the invoice')).toBeOnTheScreen();
});

it('shows the reason after a cancellation', async () => {
  await renderEvent();
  await pressButton('More actions');
  await pressButton('Cancel event');
  await userEvent.paste(await screen.findByLabelText('Reason'), 'Venue flooded');
  await pressButton('Cancel event');
  expect(await screen.findByText('Cancelled: Venue flooded')).toBeOnTheScreen();
});

it('shows no margin for a cancelled event', async () => {
  await renderEvent({ event: { status: 'cancelled', nextStep: null } });
  await screen.findByText('Service time');
  expect(screen.queryByText('Margin')).toBeNull();
});

it('keeps the headcount of a completed event editable, but not its price', async () => {
  await renderEvent({ event: { status: 'completed', nextStep: null } });
  expect(await screen.findByRole('button', { name: /^Guests/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Package/ })).toBeNull();
});

it('describes a logged change', async () => {
  const activity = { id: 'activity-1', kind: 'price_per_head', oldValue: '58.000', newValue: '61.500' };
  await renderEvent({ eventActivities: [{ ...activity, userName: 'Robin', createdAt: '2027-01-05T10:00:00Z' }] });
  expect(await screen.findByText('Price per head changed from €58.00 to €61.50')).toBeOnTheScreen();
});
