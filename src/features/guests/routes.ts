import type { FeatureScreens } from '@/navigation';

export type GuestsRoutes = {
  GuestImport: { eventId: string };
};

export const guestsScreens: FeatureScreens = {};
