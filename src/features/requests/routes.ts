import type { FeatureScreens } from '@/navigation';

import { RequestDetailScreen } from './screens/RequestDetailScreen';
import { RequestEditorScreen } from './screens/RequestEditorScreen';

export type RequestsRoutes = {
  RequestDetail: { requestId: string };
  /** Pass one ID, or no params: `eventId` for "Book again", `leadId` to start from a lead, `requestId` to edit. */
  RequestEditor: { eventId?: string; leadId?: string; requestId?: string } | undefined;
};

export const requestsScreens: FeatureScreens = {
  management: { RequestDetail: RequestDetailScreen, RequestEditor: RequestEditorScreen },
};
