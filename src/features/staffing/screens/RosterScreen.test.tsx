import { createFakeApi } from '@dev/fakeApi';
import { buildShift } from '@dev/fakeApi/routes/staffing';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { setTestClock } from '@dev/testing/setTestClock';
import { screen, waitFor } from '@testing-library/react-native';

import { RosterScreen } from './RosterScreen';

setTestClock('2027-01-12T08:00:00Z');

it('flags a shift that overlaps another', async () => {
  await renderScreen(RosterScreen, { fakeApi: createFakeApi({ shifts: [buildShift({ hasOverlap: true })] }) });
  expect(await screen.findByText('Shifts overlap')).toBeOnTheScreen();
});

it('loads the following seven days on Next week', async () => {
  const { fakeApi } = await renderScreen(RosterScreen);
  await pressButton('Next week');
  await waitFor(() => expect(fakeApi.getCalls('GET /shifts/roster').at(-1).query.startDate).toBe('2027-01-19'));
});
