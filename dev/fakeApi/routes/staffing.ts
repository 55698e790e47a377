import type { FakeRoutes } from '../routing';

export function createStaffingState() {
  return {};
}

export const staffingRoutes: FakeRoutes = {};
