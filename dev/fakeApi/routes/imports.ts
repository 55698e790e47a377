import type { FakeRoutes } from '../routing';

export function createImportsState() {
  return {};
}

export const importsRoutes: FakeRoutes = {};
