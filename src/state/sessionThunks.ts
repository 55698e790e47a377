import { api, type SignInResult } from '@/api';
import { getDirection, type Language, resolveLanguage } from '@/i18n/languages';

import { setLanguage } from './preferencesSlice';
import { clearUserData, setAccount, setTokens } from './sessionSlice';
import type { AppThunk } from './store';

export const SIGN_OUT_TIMEOUT_MS = 3000;

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { deviceServices }) => {
    await dispatch(applyLanguageDirection());
    if (!getState().session.account) {
      return; // The iOS keychain may still hold the tokens of a deleted installation.
    }
    // A keychain entry that cannot be decrypted, as after a restore to another phone, requires a new sign-in.
    dispatch(setTokens(await deviceServices.tokenStorage.load().catch(() => null)));
  };
}

export function startSession({ account, ...tokens }: SignInResult): AppThunk {
  return async (dispatch, getState, { deviceServices }) => {
    await deviceServices.tokenStorage.save(tokens);
    if (getState().session.account?.id !== account.id) {
      await dispatch(removeUserData());
    }
    dispatch(api.util.resetApiState());
    dispatch(setAccount(account));
    dispatch(setTokens(tokens));
  };
}

/** Signs out on this device even when the server cannot be reached. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { deviceServices }) => {
    const request = dispatch(api.endpoints.signOut.initiate());
    const timer = setTimeout(() => request.abort(), SIGN_OUT_TIMEOUT_MS);
    await request;
    clearTimeout(timer);
    await deviceServices.tokenStorage.clear();
    await dispatch(removeUserData());
  };
}

function removeUserData(): AppThunk {
  return async (dispatch, _getState, { deviceServices, flushStorage }) => {
    dispatch(clearUserData());
    await Promise.all([flushStorage(), deviceServices.notifications.replaceScheduled([])]);
  };
}

export function changeLanguage(language: Language): AppThunk {
  return async (dispatch, _getState, { flushStorage }) => {
    dispatch(setLanguage(language));
    await flushStorage();
    await dispatch(applyLanguageDirection());
  };
}

/** Restarts the app if its layout direction is not the language's, as on a Hebrew phone that gets English. */
function applyLanguageDirection(): AppThunk {
  return async (_dispatch, getState, { deviceServices }) => {
    const direction = getDirection(resolveLanguage(getState().preferences.language, deviceServices.getLocale()));
    if (direction !== deviceServices.direction) {
      await deviceServices.restartWithDirection(direction);
    }
  };
}
