import type { Prefill } from '@/api';
import type { FeatureScreens } from '@/navigation';

import { RequestDetailScreen } from './screens/RequestDetailScreen';
import { RequestEditorScreen } from './screens/RequestEditorScreen';

export type RequestsRoutes = {
  RequestDetail: { requestId: string };
  /** Pass at most one: `eventId` for "Book again", `leadId` for a lead, `requestId` to edit, or `initialAnswers`. */
  RequestEditor:
    { eventId?: string; leadId?: string; requestId?: string; initialAnswers?: Partial<Prefill> } | undefined;
};

export const requestsScreens: FeatureScreens = {
  management: { RequestDetail: RequestDetailScreen, RequestEditor: RequestEditorScreen },
};
