import { createFakeApi } from '@dev/fakeApi';
import { buildNotification } from '@dev/fakeApi/routes/notifications';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { NotificationsScreen } from './NotificationsScreen';

function renderNotifications({ role, kind = 'request_received' } = {}) {
  const notifications = [buildNotification({ kind, title: 'First' }), buildNotification({ title: 'Second' })];
  return renderScreen(NotificationsScreen, { role, fakeApi: createFakeApi({ notifications }) });
}

it.each([
  ['owner', 'request_received', 'RequestDetail', { requestId: 'target' }],
  ['manager', 'payment_received', 'EventDetail', { eventId: 'target', tab: 'payments' }],
  ['crew', 'allergy_alert', 'CrewEvent', { eventId: 'target' }],
  ['crew', 'shift_cancelled', 'Tabs', { screen: 'Shifts' }],
  ['booker', 'request_decided', 'BookingDetail', { requestId: 'target' }],
])('for the %s role, %s opens %s', async (role, kind, expectedRoute, expectedParams) => {
  const { onNavigate } = await renderNotifications({ role, kind });
  await userEvent.press(await screen.findByText('First'));
  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

it('marks an opened notification as read', async () => {
  await renderNotifications();
  await userEvent.press(await screen.findByText('First'));
  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  await renderNotifications();
  await screen.findAllByText('New');
  await pressButton('Mark all read');
  await waitFor(() => expect(screen.queryAllByText('New')).toHaveLength(0));
});
