import type { FakeRoutes } from '../routing';

export function createTeamState() {
  return {};
}

export const teamRoutes: FakeRoutes = {};
