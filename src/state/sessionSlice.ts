import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '@/api/generated';
import type { Tokens } from '@/device/DeviceServices';

export type SessionState = {
  /** Persisted. It outlives an expired session, to identify the owner of the cache and the queue. */
  account: Account | null;
  /** Held in memory and in the keychain only. */
  tokens: Tokens | null;
};

const initialState: SessionState = { account: null, tokens: null };

/** Resets every slice that holds one user's data. */
export const clearUserData = createAction('session/clearUserData');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setAccount(state, action: PayloadAction<Account>) {
      state.account = action.payload;
    },
    setTokens(state, action: PayloadAction<Tokens | null>) {
      state.tokens = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});

export const { setAccount, setTokens } = sessionSlice.actions;
