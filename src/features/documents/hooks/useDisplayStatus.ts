import type { DocumentSummary } from '@/api';
import { selectQueuedAction } from '@/offline/actionQueueSlice';
import { selectIsOffline } from '@/offline/connectionSlice';
import { useAppSelector } from '@/state/hooks';

export type DocumentStatusFields = Pick<DocumentSummary, 'id' | 'status' | 'deliveryState'>;
export type DisplayStatus = DocumentSummary['status'] | NonNullable<DocumentSummary['deliveryState']> | 'queued';

/** A send in the phone's queue takes precedence over the latest delivery, and that over the document's status. */
export function useDisplayStatus(document: DocumentStatusFields): DisplayStatus {
  return useAppSelector((state) => {
    const queuedAction = selectQueuedAction(state, document.id);
    if (queuedAction) {
      return selectIsOffline(state) && !queuedAction.isAccepted ? 'queued' : 'sending';
    }
    return document.deliveryState ?? document.status;
  });
}
