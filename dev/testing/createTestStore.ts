import { createFakeApi } from '@dev/fakeApi';

import { api } from '@/api';
import { waitUntilQueriesFinish } from '@/offline/replay';
import { setTokens } from '@/state/sessionSlice';
import { restoreSession, startSession } from '@/state/sessionThunks';
import { createStore } from '@/state/store';

import { createTestDevice } from './createTestDevice';

const openStores = [];

async function closeStore({ dispatch }) {
  // Without tokens, a prefetch starts no further request.
  dispatch(setTokens(null));
  await dispatch(waitUntilQueriesFinish());
  // This cancels the polling and cache eviction timers, which would keep the Jest process running.
  dispatch(api.util.resetApiState());
  // The store notifies its subscribers in an animation frame, which must run before Jest tears the environment down.
  await new Promise(requestAnimationFrame);
}

afterEach(() => Promise.all(openStores.splice(0).map(closeStore)));

/** Creates the real store on stand-ins. Pass the `deviceServices` of an earlier store to simulate a restart. */
export async function createTestStore({
  fakeApi = createFakeApi(),
  deviceServices = createTestDevice(),
  role = fakeApi.state.account.role,
  isSignedIn = true,
} = {}) {
  const options = { deviceServices, serverUrl: 'http://127.0.0.1', fetch: fakeApi.fetch };
  const { store, persistor } = createStore({ ...options, cacheWriteIntervalMs: 0 });
  openStores.push(store);
  await new Promise((resolve) => persistor.subscribe(() => persistor.getState().bootstrapped && resolve()));
  fakeApi.state.account = { ...fakeApi.state.account, role };
  const account = JSON.parse(JSON.stringify(fakeApi.state.account));
  await store.dispatch(isSignedIn ? startSession({ ...fakeApi.state.tokens, account }) : restoreSession());
  return { ...options, store, persistor, fakeApi };
}
