import type { FeatureScreens } from '@/navigation';

export type RequestsRoutes = {
  RequestDetail: { requestId: string };
  /** `eventId` prefills it for "Book again", and `leadId` from a lead. */
  RequestEditor: { eventId?: string; leadId?: string } | undefined;
};

export const requestsScreens: FeatureScreens = {};
