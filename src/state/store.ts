import {
  combineReducers,
  configureStore,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { createMigrate, type PersistConfig, persistReducer, persistStore } from 'redux-persist';

import { api } from '@/api';
import type { DeviceServices } from '@/device/DeviceServices';
import { actionQueueSlice } from '@/offline/actionQueueSlice';
import { createCacheMiddleware } from '@/offline/cacheMiddleware';
import { connectionSlice } from '@/offline/connectionSlice';
import { offlineCacheSlice } from '@/offline/offlineCacheSlice';

import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

export type StoreOptions = {
  deviceServices: DeviceServices;
  serverUrl: string;
  fetch?: typeof fetch;
  /** The minimum time between two writes of the offline cache to storage. */
  cacheWriteIntervalMs?: number;
};
export type ThunkDependencies = StoreOptions & {
  flushStorage: () => Promise<void>;
  /** The token refresh in progress, which concurrent 401 responses share. */
  tokenRefresh: { current: Promise<unknown> | null };
  /** The Idempotency-Key of each POST that has not succeeded yet, by URL and body. */
  idempotencyKeys: Map<string, string>;
};

/** Raise it, and add a `migrate` function, when the shape of a persisted slice changes. */
const STORAGE_VERSION = 2;
/** Version 2 changed the shape of cached responses, so older ones are discarded. */
const migrateOfflineCache = createMigrate({ 2: () => undefined });
const CACHE_WRITE_INTERVAL_MS = 1000;

function createRootReducer({
  deviceServices: { storage },
  cacheWriteIntervalMs = CACHE_WRITE_INTERVAL_MS,
}: StoreOptions) {
  function persistSlice<State>(
    slice: { name: string; reducer: Reducer<State> },
    options: Partial<PersistConfig<State>> = {},
  ) {
    // With a timeout, redux-persist would replace slowly loading data with the initial state.
    return persistReducer(
      { key: slice.name, version: STORAGE_VERSION, storage, timeout: 0, ...options },
      slice.reducer,
    );
  }
  return combineReducers({
    api: api.reducer,
    connection: connectionSlice.reducer,
    preferences: persistSlice(preferencesSlice),
    session: persistSlice(sessionSlice, { whitelist: ['account'] }),
    actionQueue: persistSlice(actionQueueSlice, { blacklist: ['isReplaying'] }),
    offlineCache: persistSlice(offlineCacheSlice, { throttle: cacheWriteIntervalMs, migrate: migrateOfflineCache }),
  });
}

export function createStore(options: StoreOptions) {
  const dependencies: ThunkDependencies = {
    ...options,
    flushStorage: () => persistor.flush(),
    tokenRefresh: { current: null },
    idempotencyKeys: new Map(),
  };
  const store = configureStore({
    reducer: createRootReducer(options),
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse the whole offline cache on every action.
      getDefaultMiddleware({ thunk: { extraArgument: dependencies }, serializableCheck: false, immutableCheck: false })
        .prepend(createCacheMiddleware())
        .concat(api.middleware),
  });
  const persistor = persistStore(store);
  return { store, persistor };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
