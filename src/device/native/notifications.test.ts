jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

/** Loads a new copy of the adapter, as at the launch of an Android app. */
function launchAdapter({ isExactAlarmPermitted = true } = {}) {
  jest.resetModules();
  require('react-native').Platform.OS = 'android';
  const { default: notifee, AlarmType, EventType } = require('@notifee/react-native');
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: Number(isExactAlarmPermitted) } });
  return { notifee, AlarmType, EventType, ...require('./notifications') };
}

const buildReminder = (id) => ({ id, title: id, body: '', data: { targetId: id }, timestamp: Date.now() + 3_600_000 });
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

it('leaves no trigger of an earlier call that was still running', async () => {
  const { notifee, notifications } = launchAdapter();
  const triggerIds = new Set();
  notifee.createTriggerNotification.mockImplementation(async ({ id }) => triggerIds.add(id));
  notifee.cancelTriggerNotifications.mockImplementation(async () => triggerIds.clear());
  await Promise.all(['stale', 'fresh'].map((id) => notifications.replaceScheduled([buildReminder(id)])));
  expect([...triggerIds]).toEqual(['fresh']);
});

it.each([
  [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [false, 'SET_AND_ALLOW_WHILE_IDLE'],
])('with isExactAlarmPermitted=%s, schedules a %s alarm', async (isExactAlarmPermitted, expectedType) => {
  const { notifee, notifications, AlarmType } = launchAdapter({ isExactAlarmPermitted });
  await notifications.replaceScheduled([buildReminder('shift')]);
  expect(notifee.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({ type: AlarmType[expectedType] });
});

it.each([true, false])('reports a launching press once, with hasPressEvent=%s', async (hasPressEvent) => {
  const { notifee, notifications, EventType } = launchAdapter();
  const notification = buildReminder('shift');
  notifee.getInitialNotification.mockResolvedValue({ notification });
  if (hasPressEvent) {
    await notifee.onBackgroundEvent.mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });
  }
  const listener = jest.fn();
  notifications.subscribeToPress(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[{ targetId: 'shift' }]]);
});
