import type { FeatureScreens } from '@/navigation';

import { BookingDetailScreen } from './screens/BookingDetailScreen';

export type BookerRoutes = {
  BookingDetail: { requestId: string };
};

export const bookerScreens: FeatureScreens = { booker: { BookingDetail: BookingDetailScreen } };
