import type { FakeRoutes } from '../routing';

export function createLibraryState() {
  return {};
}

export const libraryRoutes: FakeRoutes = {};
