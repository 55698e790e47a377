import '@shopify/flash-list/jestSetup';

import { createFakeApi } from '@dev/fakeApi';
import { buildKitchenDish, buildPrepTask } from '@dev/fakeApi/routes/kitchen';
import { buildEventReference } from '@dev/fakeApi/routes/staffing';
import { buildTeamMember } from '@dev/fakeApi/routes/team';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { setTestClock } from '@dev/testing/setTestClock';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { KitchenScreen } from './KitchenScreen';

setTestClock('2027-01-12T08:00:00Z');

function renderKitchen(prepTasks, state = {}) {
  return renderScreen(KitchenScreen, { fakeApi: createFakeApi({ prepTasks, ...state }) });
}

it.each([
  ['Overnight', { overnight: true }],
  ['Starts tomorrow', { overnight: true, startAt: '2027-01-13T19:00:00Z' }],
  ['Overdue', { startAt: '2027-01-11T09:00:00Z', firstListedDate: '2027-01-11' }],
  ['Not confirmed', { event: buildEventReference({ status: 'quoted' }) }],
  ['12 chosen + 64 undecided', { dish: buildKitchenDish({ chosenCount: 12, undecidedCount: 64 }) }],
  ['12 more needed', { done: true, missingPortions: 12 }],
])('shows “%s” on today’s list', async (expectedText, overrides) => {
  await renderKitchen([buildPrepTask(overrides)]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('leads from an empty day to the next day with prep', async () => {
  await renderKitchen([buildPrepTask({ startAt: '2027-01-14T09:00:00Z', firstListedDate: '2027-01-14' })]);
  await pressButton(/Go to Thu/);
  expect(await screen.findByText('Barley salad')).toBeOnTheScreen();
});

it('counts a tick in the header', async () => {
  await renderKitchen([buildPrepTask(), buildPrepTask({ dish: buildKitchenDish({ name: 'Leek soup' }) })]);
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Barley salad' }));
  expect(await screen.findByText('Today · 1 of 2 tasks done')).toBeOnTheScreen();
});

it('re-renders only the ticked row', async () => {
  const soup = buildPrepTask({ dish: buildKitchenDish({ name: 'Leek soup' }) });
  const { store } = await renderKitchen([buildPrepTask(), soup]);
  // An element receives a new props object on each render.
  const initialProps = (await screen.findByRole('checkbox', { name: 'Leek soup' })).props;
  await userEvent.press(screen.getByRole('checkbox', { name: 'Barley salad' }));
  await screen.findByText('Done');
  await waitFor(() => expect(store.getState().actionQueue.actions).toEqual([]));
  expect(screen.getByRole('checkbox', { name: 'Leek soup' }).props === initialProps).toBe(true);
});

it('does not reload the plan after a tick', async () => {
  const { fakeApi, store } = await renderKitchen([buildPrepTask()]);
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Barley salad' }));
  await screen.findByText('Done');
  await waitFor(() => expect(store.getState().actionQueue).toMatchObject({ actions: [], isReplaying: false }));
  expect(fakeApi.getCalls('GET /prep-tasks')).toHaveLength(1);
});

it('shows today from the first page and counts a later day only when all its tasks have arrived', async () => {
  const fridayTasks = Array.from({ length: 60 }, () =>
    buildPrepTask({ startAt: '2027-01-15T09:00:00Z', firstListedDate: '2027-01-15' }),
  );
  const fakeApi = createFakeApi({ prepTasks: [buildPrepTask(), ...fridayTasks] });
  const [releaseFirstPage, releaseSecondPage] = [1, 2].map(() => fakeApi.holdNextResponse('GET /prep-tasks'));
  releaseFirstPage();
  await renderScreen(KitchenScreen, { fakeApi });
  await screen.findByText('Today · 0 of 1 task done');
  expect(screen.queryByRole('tab', { name: /Friday.*tasks/ })).toBeNull();
  releaseSecondPage();
  expect(await screen.findByRole('tab', { name: /Friday.*60 tasks/ })).toBeOnTheScreen();
});

it('requests larger pages after the first one', async () => {
  const fakeApi = createFakeApi({ prepTasks: Array.from({ length: 60 }, () => buildPrepTask()) });
  await renderScreen(KitchenScreen, { fakeApi });
  await screen.findByText('Today · 0 of 60 tasks done');
  const pageCalls = fakeApi.getCalls('GET /prep-tasks');
  expect(pageCalls.map(({ query }) => query.pageSize)).toEqual([undefined, '100']);
});

it('mounts only the first rows of a long station', async () => {
  await renderKitchen(Array.from({ length: 200 }, () => buildPrepTask()));
  expect((await screen.findAllByText('Barley salad')).length).toBeLessThan(50);
});

it('emails the prep sheet to the crew who stay selected', async () => {
  const teamMembers = [buildTeamMember({ id: 'kit' }), buildTeamMember({ name: 'Dara Quinn' })];
  const { fakeApi } = await renderKitchen([buildPrepTask()], { teamMembers });
  await pressButton('Email to crew');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Dara Quinn' }));
  await pressButton('Send to 1 person');
  await screen.findByText('The prep sheet is on its way');
  expect(fakeApi.getCalls('POST /prep-sheet/email')[0].body).toEqual({ userIds: ['kit'] });
});

it('loads the plan on retry after a server error', async () => {
  const fakeApi = createFakeApi({ prepTasks: [buildPrepTask()] });
  fakeApi.failNextCall('GET /prep-tasks', 500);
  await renderScreen(KitchenScreen, { fakeApi });
  await pressButton('Try again');
  expect(await screen.findByText('Barley salad')).toBeOnTheScreen();
});
