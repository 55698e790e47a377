import { useListEventDocumentsQuery, useOpenDocumentMutation } from '@/api';
import { useAppNavigation } from '@/navigation';

import { findLatestVersion, type VersionedKind } from '../documentKinds';

/** Returns a function that opens the newest version of a kind. Only creating the first version needs a connection. */
export function useOpenDocument(eventId: string): (kind: VersionedKind) => Promise<void> {
  const navigation = useAppNavigation();
  const { currentData: documents = [] } = useListEventDocumentsQuery({ id: eventId });
  const [openDocument] = useOpenDocumentMutation();
  return async (kind) => {
    const document =
      findLatestVersion(documents, kind) ??
      (await openDocument({ id: eventId, documentKindRequest: { kind } }).unwrap());
    navigation.navigate('SendDocument', { documentId: document.id });
  };
}
