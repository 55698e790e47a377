import type { FakeRoutes } from '../routing';

export function createEventsState() {
  return {};
}

export const eventsRoutes: FakeRoutes = {};
