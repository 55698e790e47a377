import type { FakeRoutes } from '../routing';

export function createBillingState() {
  return {};
}

export const billingRoutes: FakeRoutes = {};
