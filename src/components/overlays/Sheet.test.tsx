import { renderScreen } from '@dev/testing/renderScreen';
import { StackActions } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { navigationRef } from '@/navigation';

import { Sheet } from './Sheet';

const queryTitle = (title) => screen.queryByText(title, { includeHiddenElements: true });

it('withdraws nested sheets innermost first when another screen opens', async () => {
  await renderScreen(() => (
    <Sheet title="Outer" onClose={jest.fn()}>
      <Sheet title="Inner" onClose={jest.fn()} />
    </Sheet>
  ));
  await screen.findByText('Inner');

  act(() => navigationRef.dispatch(StackActions.push('Previous')));

  expect(queryTitle('Inner')).toBeNull();
  expect(Boolean(queryTitle('Outer'))).toBe(Platform.OS === 'ios');
  await waitFor(() => expect(queryTitle('Outer')).not.toBeOnTheScreen());
});
