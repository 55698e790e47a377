import { useTranslation } from 'react-i18next';

import { useListEventDocumentsQuery } from '@/api';
import { ListCard, SectionHeader } from '@/components';

import { isEarlierVersion } from '../documentKinds';
import { DocumentRow } from './DocumentRow';

/** The current and the signed documents that a crew member or booker may read. */
export function EventDocumentList({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { currentData: documents = [] } = useListEventDocumentsQuery({ id: eventId });
  if (documents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('documents.title')} />
      <ListCard>
        {documents
          .filter((document) => document.status === 'signed' || !isEarlierVersion(documents, document))
          .map((document) => (
            <DocumentRow key={document.id} document={document} routeName="DocumentViewer" />
          ))}
      </ListCard>
    </>
  );
}
