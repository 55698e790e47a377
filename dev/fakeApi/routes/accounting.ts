import type { FakeRoutes } from '../routing';

export function createAccountingState() {
  return {};
}

export const accountingRoutes: FakeRoutes = {};
