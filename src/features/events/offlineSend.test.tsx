import { createFakeApi } from '@dev/fakeApi';
import { buildDocument } from '@dev/fakeApi/routes/documents';
import { buildEvent } from '@dev/fakeApi/routes/events';
import { buildPrepTask } from '@dev/fakeApi/routes/kitchen';
import { restartOffline, setConnected, waitUntilSynced } from '@dev/testing/connection';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { setTestClock } from '@dev/testing/setTestClock';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation';

setTestClock('2027-01-12T08:00:00Z');

async function openEvent() {
  await screen.findAllByRole('tab');
  await act(async () => navigationRef.navigate('EventDetail', { eventId: 'event-1' }));
}

/** The prefetch covers the event only if it has `prepTasks`. */
function startOnline(prepTasks) {
  const fakeApi = createFakeApi({ events: [buildEvent({ id: 'event-1' })], documents: [buildDocument()], prepTasks });
  return renderApp({ role: 'owner', fakeApi });
}

async function queueProposalOffline(onlineContext) {
  await waitFor(() => expect(onlineContext.fakeApi.getCalls('GET /documents/:id')).not.toEqual([]));
  await waitUntilSynced(onlineContext);
  const context = await restartOffline(onlineContext);
  await openEvent();
  await pressButton('Review proposal');
  await pressButton('Send proposal');
  await screen.findByText(/^Pending · It will be sent/);
  return context;
}

it('sends the proposal of a prefetched event that was never opened online', async () => {
  const context = await queueProposalOffline(await startOnline([buildPrepTask()]));
  await setConnected(context, true);
  await waitUntilSynced(context);
  expect(context.fakeApi.state.documents[0].status).toBe('sent');
});

it('shows the queued proposal on an Overview that was opened online', async () => {
  const onlineContext = await startOnline([]);
  await openEvent();
  await queueProposalOffline(onlineContext);
  await act(async () => navigationRef.goBack());
  expect(await screen.findByText(/^Pending · It will be sent/)).toBeOnTheScreen();
});
