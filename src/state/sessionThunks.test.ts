import { createTestDevice } from '@dev/testing/createTestDevice';
import { createTestStore } from '@dev/testing/createTestStore';

import { changeLanguage } from './sessionThunks';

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
