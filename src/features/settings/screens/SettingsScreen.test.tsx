import { createFakeApi } from '@dev/fakeApi';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { appendAction } from '@/offline/actionQueueSlice';

import { SettingsScreen } from './SettingsScreen';

it.each([
  ['owner', 2],
  ['manager', 0],
])('shows the %s role %i of the accounting and export rows', async (role, expectedCount) => {
  await renderScreen(SettingsScreen, { role });
  await screen.findByText('Business profile');
  expect(screen.queryAllByText(/^(Accounting|Export all data)$/)).toHaveLength(expectedCount);
});

it('links to the phone’s settings when notifications are declined', async () => {
  const deviceServices = createTestDevice();
  deviceServices.notifications.requestPermission.mockResolvedValue('denied');
  await renderScreen(SettingsScreen, { deviceServices });
  await pressButton('Turn on');
  expect(deviceServices.openAppSettings).toHaveBeenCalled();
});

it('changes the theme', async () => {
  const { store } = await renderScreen(SettingsScreen);
  await pressButton(/Appearance/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  expect(store.getState().preferences.themeMode).toBe('dark');
});

it('shows the new order slug after saving it', async () => {
  await renderScreen(SettingsScreen);
  await pressButton(/Order link/);
  await userEvent.paste(await screen.findByLabelText('Last part of the link'), 'quay');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'quay' })).toBeOnTheScreen();
});

it('signs out while the server is unreachable', async () => {
  const { deviceServices } = await renderScreen(SettingsScreen, { fakeApi: createFakeApi({ isReachable: false }) });
  await pressButton('Sign out');
  await waitFor(async () => expect(await deviceServices.tokenStorage.load()).toBeNull());
});

async function signOutWithQueuedAction() {
  const { store } = await renderScreen(SettingsScreen);
  const action = { targetId: 'task', url: '/prep-tasks/task', method: 'PUT', body: {}, idempotencyKey: 'key' };
  await act(async () => store.dispatch(appendAction({ ...action, isAccepted: false })));
  await pressButton('Sign out');
  await screen.findByText('1 change hasn’t synced yet and will be lost.');
  return store;
}

it('asks before a sign-out discards queued actions', async () => {
  const store = await signOutWithQueuedAction();
  expect(store.getState().session.tokens).not.toBeNull();
});

it('discards queued actions after the sign-out is confirmed', async () => {
  const store = await signOutWithQueuedAction();
  await pressButton('Sign out anyway');
  await waitFor(() => expect(store.getState().actionQueue.actions).toEqual([]));
});
