import type { FakeRoutes } from '../routing';

export function createRequestsState() {
  return {};
}

export const requestsRoutes: FakeRoutes = {};
