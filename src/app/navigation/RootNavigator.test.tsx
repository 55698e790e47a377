import { createFakeApi } from '@dev/fakeApi';
import { buildIngredient } from '@dev/fakeApi/routes/library';
import { buildNotification } from '@dev/fakeApi/routes/notifications';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { navigationRef } from '@/navigation';
import { setTokens } from '@/state/sessionSlice';

import { MIN_REFETCH_INTERVAL_MS } from './useRefetchOnNavigation';

const queryText = (text) => screen.queryByText(text, { includeHiddenElements: true });

async function revokeSessionUnderTwoModals() {
  const { store } = await renderApp({ role: 'crew' });
  await screen.findByRole('tab', { name: 'Profile' });
  act(() => navigationRef.navigate('Tabs', { screen: 'Profile' }));
  await pressButton(/Personal details/);
  await userEvent.type(await screen.findByLabelText('Full name'), 'a');
  await pressButton('Close');
  await screen.findByText('Keep editing');
  await act(async () => store.dispatch(setTokens(null)));
}

it('dismisses the upper modal first when the session is revoked', async () => {
  await revokeSessionUnderTwoModals();
  expect(queryText('Keep editing')).toBeNull();
  expect(Boolean(queryText('Full name'))).toBe(Platform.OS === 'ios');
});

it('leaves no modal over the sign-in screen when the session is revoked', async () => {
  await revokeSessionUnderTwoModals();
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(queryText(/Keep editing|Full name/)).toBeNull();
});

it('says why the sign-in screen is shown after a session has expired', async () => {
  const { store } = await renderApp({ role: 'crew' });
  await screen.findByRole('tab', { name: 'Profile' });
  await act(async () => store.dispatch(setTokens(null)));
  expect(await screen.findByText('You were signed out. Sign in again to continue.')).toBeOnTheScreen();
});

it('shows another user’s change on returning to a tab', async () => {
  const { fakeApi } = await renderApp({
    fakeApi: createFakeApi({ ingredients: [buildIngredient({ name: 'Flour' })] }),
  });
  await screen.findByRole('tab', { name: 'Library' });
  act(() => navigationRef.navigate('Tabs', { screen: 'Library', params: { section: 'ingredients' } }));
  await screen.findByText('Flour');
  await userEvent.press(screen.getByRole('tab', { name: 'More' }));
  fakeApi.state.ingredients.push(buildIngredient({ name: 'Saffron' }));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MIN_REFETCH_INTERVAL_MS);

  await act(async () => navigationRef.navigate('Tabs', { screen: 'Library', params: { section: 'ingredients' } }));
  clock.mockRestore();

  expect(await screen.findByText('Saffron')).toBeOnTheScreen();
});

it('counts the unread notifications on the Profile tab', async () => {
  await renderApp({ role: 'crew', fakeApi: createFakeApi({ notifications: [buildNotification()] }) });
  expect(await screen.findByRole('tab', { name: 'Profile · 1' })).toBeOnTheScreen();
});

it('keeps the Library section on returning to its tab', async () => {
  await renderApp();
  await userEvent.press(await screen.findByRole('tab', { name: 'Library' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Recipes' }));
  await userEvent.press(screen.getByRole('tab', { name: 'More' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Library' }));
  expect(await screen.findByRole('tab', { name: 'Recipes' })).toBeSelected();
});
