import type { FakeRoutes } from '../routing';

export function createDocumentsState() {
  return {};
}

export const documentsRoutes: FakeRoutes = {};
