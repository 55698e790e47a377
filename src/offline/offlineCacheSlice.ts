import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData } from '@/state/sessionSlice';

const MAX_ENTRY_COUNT = 1000;

type OfflineCacheState = {
  /** The last successful data by query cache key, least recently stored first. */
  entries: Record<string, unknown>;
  lastSyncAt: string | null;
};

const initialState: OfflineCacheState = { entries: {}, lastSyncAt: null };

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    storeResponses(state, { payload }: PayloadAction<{ entries: Record<string, unknown>; receivedAt: string }>) {
      for (const [cacheKey, data] of Object.entries(payload.entries)) {
        delete state.entries[cacheKey];
        state.entries[cacheKey] = data;
      }
      state.lastSyncAt = payload.receivedAt;
      for (const oldKey of Object.keys(state.entries).slice(0, -MAX_ENTRY_COUNT)) {
        delete state.entries[oldKey];
      }
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});

export const { storeResponses } = offlineCacheSlice.actions;
