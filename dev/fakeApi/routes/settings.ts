import type { FakeRoutes } from '../routing';

export function createSettingsState() {
  return {};
}

export const settingsRoutes: FakeRoutes = {};
