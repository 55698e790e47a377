import type { FakeRoutes } from '../routing';

export function createBookerState() {
  return {};
}

export const bookerRoutes: FakeRoutes = {};
