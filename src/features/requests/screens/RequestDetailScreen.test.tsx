import { createFakeApi, FakeApiError } from '@dev/fakeApi';
import { buildClient } from '@dev/fakeApi/routes/crm';
import { buildQuoteRequest, buildRequestReview } from '@dev/fakeApi/routes/requests';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { RequestDetailScreen } from './RequestDetailScreen';

const APPROVE_ROUTE = 'POST /requests/:id/approve';
const suggestedClient = { id: 'client-1', name: 'Corrib Architects', contactName: '', email: '' };

function renderDetail(overrides) {
  const clients = [buildClient({ id: 'client-2', name: 'Halden Labs' })];
  const fakeApi = createFakeApi({ quoteRequests: [buildQuoteRequest(overrides)], clients });
  return renderScreen(RequestDetailScreen, { params: { requestId: 'request-1' }, fakeApi });
}

async function submitApproval(fakeApi) {
  await pressButton('Approve and open event');
  await screen.findByText('Request approved');
  return fakeApi.getCalls(APPROVE_ROUTE)[0].body;
}

it('counts the dishes that match the dietary note', async () => {
  const review = buildRequestReview({ allergenMatches: [{ allergen: 'milk', dishCount: 4 }] });
  await renderDetail({ dietary: 'No dairy', review });
  expect(await screen.findByText('Milk in 4 dishes')).toBeOnTheScreen();
});

it('omits the estimates when the package has no completed event', async () => {
  await renderDetail({ review: buildRequestReview({ hasCostHistory: false }) });
  await screen.findByText('38% after food');
  expect(screen.queryByText('Labour, estimated')).toBeNull();
});

it('opens the event after approval', async () => {
  const { onNavigate } = await renderDetail();
  await pressButton('Approve');
  await pressButton('Approve and open event');
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: 'event-1' }));
});

it('approves for the suggested client by default', async () => {
  const { fakeApi } = await renderDetail({ suggestedClient });
  await pressButton('Approve');
  expect(await submitApproval(fakeApi)).toEqual({ title: 'Corrib Architects', clientId: 'client-1' });
});

it('approves for a new client instead of the suggested one', async () => {
  const { fakeApi } = await renderDetail({ suggestedClient });
  await pressButton('Approve');
  await userEvent.press(await screen.findByRole('radio', { name: /New client/ }));
  expect(await submitApproval(fakeApi)).toMatchObject({ clientId: null });
});

it('approves for a client found by search', async () => {
  const { fakeApi } = await renderDetail();
  await pressButton('Approve');
  await pressButton('Find another client');
  await pressButton(/Halden Labs/);
  expect(await submitApproval(fakeApi)).toMatchObject({ clientId: 'client-2' });
});

it('shows the refusal when someone else has already decided', async () => {
  const { fakeApi } = await renderDetail();
  fakeApi.failNextCall(APPROVE_ROUTE, new FakeApiError(409, 'request_not_pending', 'Already approved or declined.'));
  await pressButton('Approve');
  await pressButton('Approve and open event');
  expect(await screen.findByText('Already approved or declined.')).toBeOnTheScreen();
});

it('shows the reason after a decline', async () => {
  await renderDetail();
  await pressButton('Decline');
  await userEvent.paste(await screen.findByLabelText('Reason for declining'), 'Fully booked.');
  await pressButton('Decline request');
  expect(await screen.findByText('“Fully booked.”')).toBeOnTheScreen();
});
