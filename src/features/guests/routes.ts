import type { FeatureScreens } from '@/navigation';

import { GuestImportScreen } from './screens/GuestImportScreen';

export type GuestsRoutes = {
  GuestImport: { eventId: string };
};

export const guestsScreens: FeatureScreens = { management: { GuestImport: GuestImportScreen } };
