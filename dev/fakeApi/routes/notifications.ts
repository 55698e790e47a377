import type { Notification, PaginatedNotificationList, UnreadNotifications } from '@/api';

import { buildPage, createId, type FakeRoutes, findRow } from '../routing';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: createId(),
    kind: 'request_received',
    title: 'New request',
    body: 'Acme asked for 50 guests.',
    targetId: 'target',
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

export function createNotificationsState() {
  return { notifications: [] as Notification[] };
}

function markRead(notification: Notification): void {
  notification.readAt = new Date().toISOString();
}

export const notificationsRoutes: FakeRoutes = {
  'GET /notifications': ({ state, query }): PaginatedNotificationList => buildPage(state.notifications, query),
  'GET /notifications/unread': ({ state }): UnreadNotifications => {
    const newest = state.notifications.filter((notification) => notification.readAt === null);
    return { count: newest.length, newest };
  },
  'POST /notifications/read': ({ state }) => state.notifications.forEach(markRead),
  'POST /notifications/:id/read': ({ state, id }) => markRead(findRow(state.notifications, id)),
};
