import type { FeatureScreens } from '@/navigation';

export type BookerRoutes = {
  BookingDetail: { requestId: string };
};

export const bookerScreens: FeatureScreens = {};
