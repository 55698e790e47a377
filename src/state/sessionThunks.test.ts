import { createTestDevice } from '@dev/testing/createTestDevice';
import { createTestStore } from '@dev/testing/createTestStore';

import { changeLanguage, startSession } from './sessionThunks';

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
