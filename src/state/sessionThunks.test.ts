import { createTestDevice } from '@dev/testing/createTestDevice';
import { createTestStore } from '@dev/testing/createTestStore';

import { changeLanguage, endSession, SIGN_OUT_TIMEOUT_MS, startSession } from './sessionThunks';

it('restarts right-to-left when the language changes to Arabic', async () => {
  const { store, deviceServices } = await createTestStore();
  await store.dispatch(changeLanguage('ar'));
  expect(deviceServices.restartWithDirection).toHaveBeenCalledWith('rtl');
});

it('does not restart when the direction stays the same', async () => {
  const { store, deviceServices } = await createTestStore();
  await store.dispatch(changeLanguage('de'));
  expect(deviceServices.restartWithDirection).not.toHaveBeenCalled();
});

it('restarts left-to-right on a right-to-left phone whose language the app lacks', async () => {
  const deviceServices = createTestDevice({ direction: 'rtl', getLocale: () => ({ languageTags: ['he-IL'] }) });
  await createTestStore({ deviceServices, isSignedIn: false });
  expect(deviceServices.restartWithDirection).toHaveBeenCalledWith('ltr');
});

it('ignores the keychain tokens of a deleted installation', async () => {
  const deviceServices = createTestDevice();
  await deviceServices.tokenStorage.save({ accessToken: 'old', refreshToken: 'old' });
  const { store } = await createTestStore({ deviceServices, isSignedIn: false });
  expect(store.getState().session.tokens).toBeNull();
});

it('cancels the reminders of the previous user when another signs in', async () => {
  const { store, deviceServices, fakeApi } = await createTestStore();
  deviceServices.notifications.replaceScheduled.mockClear();
  await store.dispatch(startSession({ ...fakeApi.state.tokens, account: { ...fakeApi.state.account, id: 'other' } }));
  expect(deviceServices.notifications.replaceScheduled).toHaveBeenCalledWith([]);
});

describe('endSession', () => {
  afterEach(() => jest.useRealTimers());

  it('revokes the session on the server', async () => {
    const { store, fakeApi } = await createTestStore();
    await store.dispatch(endSession());
    expect(fakeApi.getCalls('POST /auth/logout')).toHaveLength(1);
  });

  it('clears the tokens after SIGN_OUT_TIMEOUT_MS without a response', async () => {
    const { store, fakeApi, deviceServices } = await createTestStore();
    fakeApi.failNextCall('POST /auth/logout', 'noResponse');
    jest.useFakeTimers();
    store.dispatch(endSession());
    await jest.advanceTimersByTimeAsync(SIGN_OUT_TIMEOUT_MS);
    expect(await deviceServices.tokenStorage.load()).toBeNull();
  });
});
