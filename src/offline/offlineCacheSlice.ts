import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData } from '@/state/sessionSlice';

const MAX_ENTRY_COUNT = 1000;
/** The JavaScript thread parses the whole cache at launch and serializes it on each write. */
export const MAX_JSON_LENGTH = 4_000_000;

type CacheEntry = { data: unknown; jsonLength: number };
type OfflineCacheState = {
  /** The last successful data by query cache key, least recently stored first. */
  entries: Record<string, CacheEntry>;
  lastSyncAt: string | null;
};

const initialState: OfflineCacheState = { entries: {}, lastSyncAt: null };

function listEvictedKeys(entries: Record<string, CacheEntry>): string[] {
  let totalLength = 0;
  return Object.entries(entries)
    .reverse()
    .flatMap(([cacheKey, { jsonLength }], index) => {
      totalLength += jsonLength;
      return index >= MAX_ENTRY_COUNT || totalLength > MAX_JSON_LENGTH ? [cacheKey] : [];
    });
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    storeResponses(state, { payload }: PayloadAction<{ entries: Record<string, unknown>; receivedAt: string }>) {
      for (const [cacheKey, data] of Object.entries(payload.entries)) {
        const jsonLength = JSON.stringify(data).length;
        delete state.entries[cacheKey];
        if (jsonLength <= MAX_JSON_LENGTH) {
          state.entries[cacheKey] = { data, jsonLength };
        }
      }
      state.lastSyncAt = payload.receivedAt;
      for (const cacheKey of listEvictedKeys(current(state.entries))) {
        delete state.entries[cacheKey];
      }
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});

export const { storeResponses } = offlineCacheSlice.actions;
