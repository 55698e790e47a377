import { type DocumentDetail, useListEventDocumentsQuery } from '@/api';

import { findLatestVersion, type VersionedKind } from '../documentKinds';
import { useDocument } from './useDocument';

/** Loads the newest version of `kind`. That also keeps it in the offline cache, from which a send can be queued. */
export function useLatestDocument(eventId: string, kind: VersionedKind): DocumentDetail | undefined {
  const { currentData: documents = [] } = useListEventDocumentsQuery({ id: eventId });
  return useDocument(findLatestVersion(documents, kind)?.id).currentData;
}
