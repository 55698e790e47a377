import { createFakeApi } from '@dev/fakeApi';
import { buildEvent } from '@dev/fakeApi/routes/events';
import { buildKitchenDish, buildPrepTask, buildRunSheetItem } from '@dev/fakeApi/routes/kitchen';
import { buildRecipe } from '@dev/fakeApi/routes/library';
import { restartOffline, setConnected, waitUntilSynced } from '@dev/testing/connection';
import { renderApp } from '@dev/testing/renderApp';
import { setTestClock } from '@dev/testing/setTestClock';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, prefetchFirstPage } from '@/api';
import { navigationRef } from '@/navigation';

import { prefetchWeek } from './prefetchWeek';

const DISH_NAMES = ['Barley salad', 'Leek soup', 'Lemon slices'];
const RECIPES_ROUTE = 'GET /prep-tasks/recipes';

setTestClock('2027-01-12T08:00:00Z');

async function startOnline(role = 'crew') {
  const prepTasks = DISH_NAMES.map((name) => buildPrepTask({ dish: buildKitchenDish({ name }) }));
  const recipes = [buildRecipe({ id: 'recipe-1', name: 'Soda bread' })];
  const events = [buildEvent({ id: 'event-1', serviceAt: '2027-01-16T12:00:00Z' })];
  const fakeApi = createFakeApi({ events, prepTasks, recipes, runSheetItems: [buildRunSheetItem()] });
  const context = await renderApp({ role, fakeApi });
  await waitFor(() => expect(fakeApi.getCalls(RECIPES_ROUTE)).toHaveLength(1));
  await waitUntilSynced(context);
  return context;
}

const tickTask = async (name) => userEvent.press(await screen.findByRole('checkbox', { name }));

it('keeps three ticks when an older list arrives before the replay', async () => {
  const context = await startOnline();
  await setConnected(context, false);
  for (const name of DISH_NAMES) {
    await tickTask(name);
  }
  context.fakeApi.state.isReachable = true;
  context.fakeApi.state.prepTasks.forEach((task) => (task.durationMin = 45));
  await act(() => context.store.dispatch(prefetchFirstPage('listPrepTasks', {})));
  await screen.findAllByText('45 min');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

it('keeps a tick pending across a restart and sends it on reconnection', async () => {
  const firstRun = await startOnline();
  await setConnected(firstRun, false);
  await tickTask('Barley salad');
  const secondRun = await restartOffline(firstRun);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await setConnected(secondRun, true);
  await waitUntilSynced(secondRun);
  expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  expect(secondRun.fakeApi.state.prepTasks[0].done).toBe(true);
});

it('shows the server’s message and undoes the tick after a refusal', async () => {
  const { fakeApi } = await startOnline();
  fakeApi.failNextCall('PUT /prep-tasks/:id', 422);
  await tickTask('Barley salad');
  expect(await screen.findByText('A change wasn’t saved: This value isn’t valid.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Barley salad' })).not.toBeChecked();
});

it('draws the first screen from the cache with the time of the last sync', async () => {
  await restartOffline(await startOnline());
  expect(await screen.findByText('Leek soup')).toBeOnTheScreen();
  expect(screen.getByText(/Last synced Tue,? 12 Jan, 0?8:00/)).toBeOnTheScreen();
});

it('shows an accepted tick after an offline restart', async () => {
  const context = await startOnline();
  await tickTask('Barley salad');
  await waitUntilSynced(context);
  await restartOffline(context);
  expect(await screen.findByRole('checkbox', { name: 'Barley salad' })).toBeChecked();
});

it('opens the task and recipe of a later page offline', async () => {
  const lastTask = buildPrepTask({ durationMin: 95 });
  const prepTasks = [...Array.from({ length: 50 }, () => buildPrepTask()), lastTask];
  prepTasks.forEach((task) => Object.assign(task, { startAt: '2027-01-15T09:00:00Z', firstListedDate: '2027-01-15' }));
  const context = await renderApp({ role: 'crew', fakeApi: createFakeApi({ prepTasks }) });
  await waitFor(() => expect(context.fakeApi.getCalls(RECIPES_ROUTE)).toHaveLength(2));
  await waitUntilSynced(context);
  await restartOffline(context);
  await screen.findAllByRole('tab');
  await act(async () => navigationRef.navigate('PrepTaskDetail', { taskId: lastTask.id }));
  expect(await screen.findByText('95 min')).toBeOnTheScreen();
  expect(screen.getByText('1.8 kg')).toBeOnTheScreen();
});

it('opens a scaled recipe that was never opened online', async () => {
  await restartOffline(await startOnline());
  await userEvent.press(await screen.findByText('Leek soup'));
  expect(await screen.findByText('1.8 kg')).toBeOnTheScreen();
});

it.each([
  ['crew', 'CrewEvent', { eventId: 'event-1' }, 'Working Lunch'],
  ['owner', 'RunSheet', { eventId: 'event-1' }, 'Load the van'],
  ['owner', 'EventDetail', { eventId: 'event-1' }, 'Service time'],
  ['owner', 'RecipeEditor', { recipeId: 'recipe-1' }, 'Cost per portion'],
  ['owner', 'Tabs', { screen: 'Library', params: { section: 'recipes' } }, 'Soda bread'],
])('opens for the %s role the %s route that was never opened online', async (role, routeName, params, expectedText) => {
  await restartOffline(await startOnline(role));
  await screen.findAllByRole('tab');
  await act(async () => navigationRef.navigate(routeName, params));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([RECIPES_ROUTE, 'GET /events', 'GET /recipes'])('does not repeat %s after a mutation', async (route) => {
  const context = await startOnline('owner');
  const callCount = context.fakeApi.getCalls(route).length;
  const rename = api.endpoints.updateAccount.initiate({ patchedAccountRequest: { name: 'Robin' } });
  await act(() => context.store.dispatch(rename));
  await waitUntilSynced(context);
  expect(context.fakeApi.getCalls(route)).toHaveLength(callCount);
});

it('prefetches again when the portions of a task change', async () => {
  const { fakeApi, store } = await startOnline();
  fakeApi.state.prepTasks[1].dish.portions = 45;
  await act(() => store.dispatch(prefetchFirstPage('listPrepTasks', {})));
  await waitFor(() => expect(fakeApi.getCalls(RECIPES_ROUTE)).toHaveLength(2));
});

it.each([
  ['menu', 'Short rib'],
  ['profit', 'Add a supply cost'],
  ['allergens', 'Not listed'],
  ['guests', 'Add a guest'],
  ['staff', 'Add shift'],
  ['docs', 'For the client'],
  ['payments', 'Still to collect'],
])('opens an event’s %s tab that was never opened online', async (tab, expectedText) => {
  await restartOffline(await startOnline('owner'));
  await screen.findAllByRole('tab');
  await act(async () => navigationRef.navigate('EventDetail', { eventId: 'event-1', tab }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists an upcoming event three days after the last sync', async () => {
  const context = await startOnline('owner');
  await setConnected(context, false);
  jest.setSystemTime(new Date('2027-01-15T08:00:00Z'));
  await restartOffline(context);
  await userEvent.press(await screen.findByRole('tab', { name: 'Events' }));
  expect(await screen.findByText('Halden Labs awards dinner')).toBeOnTheScreen();
});

it.each(['GET /events/:id/pricing', 'GET /prep-tasks/library-recipes'])(
  'does not repeat %s within the hour',
  async (route) => {
    const context = await startOnline('owner');
    await act(() => context.store.dispatch(prefetchWeek('owner', '2027-01-12')));
    await waitFor(() => expect(context.fakeApi.getCalls('GET /events/:id')).toHaveLength(2));
    await waitUntilSynced(context);
    expect(context.fakeApi.getCalls(route)).toHaveLength(1);
  },
);
