import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/i18n/languages';

type ThemeMode = 'system' | 'light' | 'dark';
export type PreferencesState = {
  /** Null follows the phone. */
  language: Language | null;
  themeMode: ThemeMode;
};

const initialState: PreferencesState = { language: null, themeMode: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    setThemeMode(state, action: PayloadAction<ThemeMode>) {
      state.themeMode = action.payload;
    },
  },
});

export const { setLanguage, setThemeMode } = preferencesSlice.actions;
