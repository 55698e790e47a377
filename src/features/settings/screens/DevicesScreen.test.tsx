import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { DevicesScreen } from './DevicesScreen';

it('signs out another device after a confirmation', async () => {
  await renderScreen(DevicesScreen, { role: 'crew' });
  await userEvent.press(await screen.findByLabelText('Sign out Kitchen tablet'));
  await userEvent.press(await screen.findByLabelText('Sign out'));
  await waitFor(() => expect(screen.queryByText('Kitchen tablet')).toBeNull());
  expect(screen.getByText('This device')).toBeOnTheScreen();
});
