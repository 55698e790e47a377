import type { FakeRoutes } from '../routing';

export function createInventoryState() {
  return {};
}

export const inventoryRoutes: FakeRoutes = {};
