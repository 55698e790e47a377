import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { navigationRef } from '@/navigation';
import { setTokens } from '@/state/sessionSlice';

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
