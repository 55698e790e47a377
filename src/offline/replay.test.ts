import { createFakeApi, FakeApiError } from '@dev/fakeApi';
import { buildPrepTask } from '@dev/fakeApi/routes/kitchen';
import { createTestStore } from '@dev/testing/createTestStore';
import { waitFor } from '@testing-library/react-native';

import { paginationApi } from '@/api';
import { setTokens } from '@/state/sessionSlice';
import { endSession, startSession } from '@/state/sessionThunks';

import { selectPendingCount, selectQueuedAction } from './actionQueueSlice';
import { setHasNetwork } from './connectionSlice';
import { enqueueAction, syncWithServer } from './replay';

const TICK_ROUTE = 'PUT /prep-tasks/:id';
const PLAN_ARGS = { endpointName: 'listPrepTasks' };
const ROW_TICK = {
  targetId: 'salad',
  url: '/prep-tasks/salad',
  method: 'PUT',
  body: { done: true },
  listName: 'listPrepTasks',
};
const { listPages } = paginationApi.endpoints;

/** Returns a store that cached the plan, then queued each `[taskId, done]` of `ticks` without a network. */
async function queueTicks(...ticks) {
  const fakeApi = createFakeApi({ prepTasks: [buildPrepTask({ id: 'salad' }), buildPrepTask({ id: 'soup' })] });
  const context = await createTestStore({ fakeApi });
  const { dispatch } = context.store;
  await dispatch(listPages.initiate(PLAN_ARGS));
  dispatch(setHasNetwork(false));
  for (const [targetId, done] of ticks) {
    await dispatch(enqueueAction({ targetId, url: `/prep-tasks/${targetId}`, method: 'PUT', body: { done } }));
  }
  dispatch(setHasNetwork(true));
  return context;
}

function countUserData(store) {
  const state = store.getState();
  return { actionCount: selectPendingCount(state), entryCount: Object.keys(state.offlineCache.entries).length };
}

it('replays actions in the order in which they were queued', async () => {
  const ticks = [
    ['salad', true],
    ['soup', true],
    ['salad', false],
  ];
  const { store, fakeApi } = await queueTicks(...ticks);
  await store.dispatch(syncWithServer());
  expect(fakeApi.getCalls(TICK_ROUTE).map(({ id, body }) => [id, body.done])).toEqual(ticks);
});

it('repeats an action with the same Idempotency-Key after a lost response and a restart', async () => {
  const { store, fakeApi, deviceServices } = await queueTicks(['salad', true]);
  const { idempotencyKey } = selectQueuedAction(store.getState(), 'salad');
  fakeApi.failNextCall(TICK_ROUTE, 'lostResponse');
  await store.dispatch(syncWithServer());
  const restarted = await createTestStore({ fakeApi, deviceServices, isSignedIn: false });
  await restarted.store.dispatch(syncWithServer());
  expect(fakeApi.getCalls(TICK_ROUTE).map((call) => call.idempotencyKey)).toEqual([idempotencyKey, idempotencyKey]);
  expect(restarted.store.getState().actionQueue.actions).toEqual([]);
});

it.each([401, 408, 429, 500])('keeps an action queued after status %i', async (status) => {
  const { store, fakeApi } = await queueTicks(['salad', true]);
  // A 401 is sent a second time, after the token refresh.
  [1, 2].forEach(() => fakeApi.failNextCall(TICK_ROUTE, new FakeApiError(status, 'retry_later', 'Try again')));
  await store.dispatch(syncWithServer());
  expect(selectPendingCount(store.getState())).toBe(1);
});

it('drops a refused action and continues with the next', async () => {
  const { store, fakeApi } = await queueTicks(['salad', true], ['soup', true]);
  fakeApi.failNextCall(TICK_ROUTE, 422);
  await store.dispatch(syncWithServer());
  expect(fakeApi.state.prepTasks.map(({ done }) => done)).toEqual([false, true]);
  expect(store.getState().actionQueue.actions).toEqual([]);
});

it('keeps an accepted tick over the cached plan while the plan fails to reload', async () => {
  const { store, fakeApi } = await queueTicks(['salad', true]);
  fakeApi.failNextCall('GET /prep-tasks', 500);
  await store.dispatch(syncWithServer());
  expect(selectQueuedAction(store.getState(), 'salad')).toMatchObject({ isAccepted: true, body: { done: true } });
});

it('does not let a response in flight overwrite the row of an accepted action', async () => {
  const { store, fakeApi } = await queueTicks();
  const releaseResponse = fakeApi.holdNextResponse('GET /prep-tasks');
  const refetch = store.dispatch(listPages.initiate(PLAN_ARGS, { forceRefetch: true }));
  await waitFor(() => expect(fakeApi.getCalls('GET /prep-tasks')).toHaveLength(2));
  const replay = store.dispatch(enqueueAction(ROW_TICK));
  await waitFor(() => expect(selectPendingCount(store.getState())).toBe(0));
  releaseResponse();
  await Promise.all([refetch, replay]);
  expect(listPages.select(PLAN_ARGS)(store.getState()).data.pages[0].results[0].done).toBe(true);
});

it('refetches the list after the refusal of an action on its row', async () => {
  const { store, fakeApi } = await queueTicks();
  fakeApi.failNextCall(TICK_ROUTE, 422);
  await store.dispatch(enqueueAction(ROW_TICK));
  expect(fakeApi.getCalls('GET /prep-tasks')).toHaveLength(2);
});

it('discards the cache of storage version 1 and keeps its queue', async () => {
  const { persistor, fakeApi, deviceServices } = await queueTicks(['salad', true]);
  await persistor.flush();
  for (const key of ['persist:offlineCache', 'persist:actionQueue']) {
    const slice = JSON.parse(await deviceServices.storage.getItem(key));
    await deviceServices.storage.setItem(key, JSON.stringify({ ...slice, _persist: '{"version":1}' }));
  }
  const { store } = await createTestStore({ fakeApi, deviceServices, isSignedIn: false });
  expect(countUserData(store)).toEqual({ actionCount: 1, entryCount: 0 });
});

it.each([
  ['keeps the cache and queue for the same user', 'user', 1],
  ['clears the cache and queue for another user', 'other-user', 0],
])('%s after an expired sign-in', async (_description, id, expectedCount) => {
  const { store, fakeApi } = await queueTicks(['salad', true]);
  store.dispatch(setTokens(null));
  await store.dispatch(startSession({ ...fakeApi.state.tokens, account: { ...fakeApi.state.account, id } }));
  expect(countUserData(store)).toEqual({ actionCount: expectedCount, entryCount: expectedCount });
});

it('clears the cache and queue on sign-out', async () => {
  const { store } = await queueTicks(['salad', true]);
  await store.dispatch(endSession());
  expect(countUserData(store)).toEqual({ actionCount: 0, entryCount: 0 });
});
