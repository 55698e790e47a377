import { createFakeApi } from '@dev/fakeApi';
import { buildShift } from '@dev/fakeApi/routes/staffing';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { CrewShiftsScreen } from './CrewShiftsScreen';

it('opens the event of a shift', async () => {
  const fakeApi = createFakeApi({ shifts: [buildShift({ userId: 'user' })] });
  const { onNavigate } = await renderScreen(CrewShiftsScreen, { role: 'crew', fakeApi });
  await userEvent.press(await screen.findByText(/Board lunch/));
  expect(onNavigate).toHaveBeenCalledWith('CrewEvent', { eventId: 'event-1' });
});
