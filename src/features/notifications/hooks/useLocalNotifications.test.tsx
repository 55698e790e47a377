import { createFakeApi } from '@dev/fakeApi';
import { buildPrepTask } from '@dev/fakeApi/routes/kitchen';
import { buildNotification } from '@dev/fakeApi/routes/notifications';
import { buildQuoteRequest } from '@dev/fakeApi/routes/requests';
import { buildShift } from '@dev/fakeApi/routes/staffing';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { renderApp } from '@dev/testing/renderApp';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/api';
import { navigationRef } from '@/navigation';
import { invalidateAllQueries } from '@/offline/cacheMiddleware';

import { useLocalNotifications } from './useLocalNotifications';

function HookHost() {
  useLocalNotifications();
  return null;
}

const listDisplayedTitles = ({ notifications }) => notifications.display.mock.calls.map(([{ title }]) => title);
const listReminderTimes = ({ notifications }) =>
  notifications.replaceScheduled.mock.lastCall[0].map(({ timestamp }) => new Date(timestamp).toISOString());

async function restartWithSecondNotification() {
  const fakeApi = createFakeApi({ notifications: [buildNotification({ title: 'First' })] });
  const { deviceServices } = await renderScreen(HookHost, { fakeApi });
  await waitFor(() => expect(listDisplayedTitles(deviceServices)).toContain('First'));
  await screen.unmountAsync();
  fakeApi.state.notifications.unshift(buildNotification({ title: 'Second' }));
  await renderScreen(HookHost, { fakeApi, deviceServices });
  await waitFor(() => expect(listDisplayedTitles(deviceServices)).toContain('Second'));
  return deviceServices;
}

it('displays each notification once across restarts', async () => {
  expect(listDisplayedTitles(await restartWithSecondNotification())).toEqual(['First', 'Second']);
});

it('requests the permission once across restarts', async () => {
  const { notifications } = await restartWithSecondNotification();
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('schedules a reminder for unfinished overnight tasks only', async () => {
  const prepTasks = [
    buildPrepTask({ overnight: true, startAt: '2027-01-11T19:30:00Z' }),
    buildPrepTask({ overnight: true, done: true }),
    buildPrepTask({ overnight: false }),
  ];
  const { deviceServices } = await renderScreen(HookHost, { role: 'crew', fakeApi: createFakeApi({ prepTasks }) });
  await waitFor(() => expect(listReminderTimes(deviceServices)).toEqual(['2027-01-11T18:30:00.000Z']));
});

it('reschedules the reminder when a shift moves', async () => {
  const shift = buildShift({ userId: 'user', start: '2027-01-12T09:00:00Z' });
  const { deviceServices, store } = await renderScreen(HookHost, {
    role: 'crew',
    fakeApi: createFakeApi({ shifts: [shift] }),
  });
  await waitFor(() => expect(listReminderTimes(deviceServices)).toEqual(['2027-01-12T07:00:00.000Z']));
  shift.start = '2027-01-12T11:00:00Z';
  await act(async () => store.dispatch(invalidateAllQueries()));
  await waitFor(() => expect(listReminderTimes(deviceServices)).toEqual(['2027-01-12T09:00:00.000Z']));
});

it.each([
  ['user', 'CrewEvent'],
  ['another-user', 'Today'],
])('after a launch by the press of a notification for %s, shows %s', async (userId, expectedRoute) => {
  const deviceServices = createTestDevice();
  deviceServices.notifications.subscribeToPress.mockImplementationOnce((listener) => {
    listener({ userId, kind: 'shift_reminder', targetId: 'event-1' });
    return () => {};
  });
  await renderApp({ role: 'crew', deviceServices });
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute));
});

it('lists a request as soon as its notification arrives', async () => {
  const { fakeApi, store } = await renderApp({ fakeApi: createFakeApi({ notifications: [] }) });
  await screen.findByText('Share order link');
  await waitFor(() => expect(store.dispatch(api.util.getRunningQueriesThunk())).toEqual([]));
  fakeApi.state.quoteRequests.push(buildQuoteRequest({ endClient: 'Larkin Choir' }));
  fakeApi.state.notifications.unshift(buildNotification());
  await act(() => store.dispatch(api.endpoints.getUnreadNotifications.initiate(undefined, { forceRefetch: true })));
  expect(await screen.findByText('Larkin Choir')).toBeOnTheScreen();
});
