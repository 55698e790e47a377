import type { FakeRoutes } from '../routing';

export function createKitchenState() {
  return {};
}

export const kitchenRoutes: FakeRoutes = {};
