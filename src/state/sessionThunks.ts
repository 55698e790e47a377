import { api, type SignInResult } from '@/api';
import { getDirection, type Language } from '@/i18n/languages';

import { setLanguage } from './preferencesSlice';
import { clearUserData, setAccount, setTokens } from './sessionSlice';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { deviceServices }) => {
    dispatch(setTokens(await deviceServices.tokenStorage.load()));
  };
}

export function startSession({ account, ...tokens }: SignInResult): AppThunk {
  return async (dispatch, getState, { deviceServices }) => {
    await deviceServices.tokenStorage.save(tokens);
    if (getState().session.account?.id !== account.id) {
      dispatch(clearUserData());
    }
    dispatch(api.util.resetApiState());
    dispatch(setAccount(account));
    dispatch(setTokens(tokens));
  };
}

/** Signs out on this device even when the server cannot be reached. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { deviceServices }) => {
    await dispatch(api.endpoints.signOut.initiate());
    await deviceServices.tokenStorage.clear();
    await deviceServices.notifications.replaceScheduled([]);
    dispatch(clearUserData());
  };
}

/** Restarts the app if the layout direction changes. */
export function changeLanguage(language: Language): AppThunk {
  return async (dispatch, _getState, { deviceServices, flushStorage }) => {
    dispatch(setLanguage(language));
    await flushStorage();
    if (getDirection(language) !== deviceServices.direction) {
      await deviceServices.restartWithDirection(getDirection(language));
    }
  };
}
