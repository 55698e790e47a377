import type { FakeRoutes } from '../routing';

export function createNotificationsState() {
  return {};
}

export const notificationsRoutes: FakeRoutes = {};
