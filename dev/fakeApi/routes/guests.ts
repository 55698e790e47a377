import type { FakeRoutes } from '../routing';

export function createGuestsState() {
  return {};
}

export const guestsRoutes: FakeRoutes = {};
