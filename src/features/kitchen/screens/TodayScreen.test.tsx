import { createFakeApi } from '@dev/fakeApi';
import { buildKitchenDish, buildPrepTask, buildRunSheetItem } from '@dev/fakeApi/routes/kitchen';
import { buildEventReference, buildShift } from '@dev/fakeApi/routes/staffing';
import { renderScreen } from '@dev/testing/renderScreen';
import { setTestClock } from '@dev/testing/setTestClock';
import { screen, userEvent } from '@testing-library/react-native';

import { TodayScreen } from './TodayScreen';

const PEANUT_ALERT = {
  guestId: null,
  guestName: '',
  note: 'one peanut allergy',
  severity: 'menu',
  mentionedAllergens: ['peanut'],
  allergens: ['peanut'],
  dishNames: ['Chicken satay'],
  mealName: '',
};

setTestClock('2027-01-12T08:00:00Z');

function renderToday(state) {
  const fakeApi = createFakeApi({ prepTasks: [buildPrepTask()], ...state });
  return renderScreen(TodayScreen, { role: 'crew', fakeApi });
}

it('shows today’s shift in the header', async () => {
  await renderToday({ shifts: [buildShift({ userId: 'user' })] });
  expect(await screen.findByText(/7:30 – 14:30/)).toBeOnTheScreen();
});

it('moves the Next label on after a tick', async () => {
  await renderToday({ prepTasks: [buildPrepTask(), buildPrepTask({ dish: buildKitchenDish({ name: 'Leek soup' }) })] });
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Barley salad' }));
  await screen.findByText('Done');
  expect(screen.getByRole('button', { name: /Leek soup/ })).toHaveTextContent(/Next/);
});

it.each(['2027-01-12T12:30:00Z', '2027-01-14T12:30:00Z'])(
  'flags the client’s note for a service at %s',
  async (serviceAt) => {
    const prepTasks = [buildPrepTask({ event: buildEventReference({ serviceAt }) })];
    await renderToday({ prepTasks, kitchenAlerts: [PEANUT_ALERT] });
    expect(await screen.findByText('1 allergy alert: Peanuts')).toBeOnTheScreen();
    expect(screen.getByText(/Client: .*one peanut allergy/)).toBeOnTheScreen();
  },
);

it('opens the event from its run sheet', async () => {
  const { onNavigate } = await renderToday({ runSheetItems: [buildRunSheetItem()] });
  await userEvent.press(await screen.findByText('Load the van'));
  expect(onNavigate).toHaveBeenCalledWith('CrewEvent', { eventId: 'event-1' });
});
