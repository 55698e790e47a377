import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { setTestClock } from '@dev/testing/setTestClock';
import { waitFor } from '@testing-library/react-native';

import { RosterScreen } from './RosterScreen';

setTestClock('2027-01-12T08:00:00Z');

it('loads the following seven days on Next week', async () => {
  const { fakeApi } = await renderScreen(RosterScreen);
  await pressButton('Next week');
  await waitFor(() => expect(fakeApi.getCalls('GET /shifts/roster').at(-1).query.startDate).toBe('2027-01-19'));
});
