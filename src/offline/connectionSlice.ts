import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    setHasNetwork(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    /** Whether the latest request received any response. */
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: { selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable },
});

export const { setHasNetwork, setServerReachable } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
