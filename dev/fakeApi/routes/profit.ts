import type { FakeRoutes } from '../routing';

export function createProfitState() {
  return {};
}

export const profitRoutes: FakeRoutes = {};
