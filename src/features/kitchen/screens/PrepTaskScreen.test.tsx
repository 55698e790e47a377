import { createFakeApi } from '@dev/fakeApi';
import { buildKitchenDish, buildPrepTask } from '@dev/fakeApi/routes/kitchen';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { PrepTaskScreen } from './PrepTaskScreen';

function renderTask(overrides, state = {}) {
  const fakeApi = createFakeApi({ prepTasks: [buildPrepTask({ id: 'task', ...overrides })], ...state });
  return renderScreen(PrepTaskScreen, { params: { taskId: 'task' }, fakeApi });
}

it('shows each line of the method as a step without its typed number', async () => {
  await renderTask();
  expect(await screen.findByText('Dress it while warm.')).toBeOnTheScreen();
});

it('does not describe an unverified dish as having no allergens', async () => {
  await renderTask({ dish: buildKitchenDish({ allergensVerified: false }) });
  expect(await screen.findByText('Not verified')).toBeOnTheScreen();
  expect(screen.queryByText('No allergens listed')).not.toBeOnTheScreen();
});

it('lists only the guests whose note mentions an allergen of the dish', async () => {
  const kitchenAlerts = [
    { guestId: 'aoife', guestName: 'Aoife', allergens: ['milk', 'peanut'] },
    { guestId: 'tom', guestName: 'Tom', allergens: ['peanut'] },
  ].map((alert) => ({ ...alert, note: 'Allergic', severity: 'menu', dishNames: ['Satay'], mealName: '' }));
  await renderTask({ dish: buildKitchenDish({ allergens: ['milk'] }) }, { kitchenAlerts });
  expect(await screen.findByText('Aoife')).toBeOnTheScreen();
  expect(screen.queryByText(/Tom|Peanuts/)).toBeNull();
});

it('counts the notes for the dish that the briefing does not list', async () => {
  await renderTask({ dish: buildKitchenDish({ matchCount: 12 }) });
  expect(await screen.findByText(/^12 allergy alerts/)).toBeOnTheScreen();
});

it('records all portions when the extra ones are marked as done', async () => {
  const { fakeApi } = await renderTask({ done: true, missingPortions: 12 });
  await pressButton('Mark the extra portions as done');
  await waitFor(() => expect(fakeApi.getCalls('PUT /prep-tasks/:id')[0].body).toEqual({ done: true, portions: 30 }));
});

it('saves a new duration', async () => {
  await renderTask();
  await userEvent.press(await screen.findByText('30 min'));
  await userEvent.paste(await screen.findByLabelText('Minutes'), '75');
  await pressButton('Save');
  expect(await screen.findByText('75 min')).toBeOnTheScreen();
});
