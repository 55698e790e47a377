import type { FakeRoutes } from '../routing';

export function createCrmState() {
  return {};
}

export const crmRoutes: FakeRoutes = {};
