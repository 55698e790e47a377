import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

async function listAnnouncements(...[initialProps, ...messages]: (string | false)[]) {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { rerender } = await renderHook(useAnnouncement, { initialProps });
  for (const message of messages) {
    await rerender(message);
  }
  return announce.mock.calls.flat();
}

test('announces each change once, and not the initial message', async () => {
  expect(await listAnnouncements('May', 'June', 'June', 'May')).toEqual(['June', 'May']);
});

test('announces nothing when the message is cleared', async () => {
  expect(await listAnnouncements('Offline', false)).toEqual([]);
});
