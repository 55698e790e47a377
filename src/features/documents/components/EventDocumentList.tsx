import { useTranslation } from 'react-i18next';

import { type DocumentSummary, useListEventDocumentsQuery } from '@/api';
import { IconTile, ListCard, ListRow, SectionHeader, StatusBadge } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { documentIcons, isEarlierVersion } from '../documentKinds';
import { useFormatTitle } from '../hooks/useFormatTitle';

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
            <ReceivedDocumentRow key={document.id} document={document} />
          ))}
      </ListCard>
    </>
  );
}

function ReceivedDocumentRow({ document }: { document: DocumentSummary }) {
  const { formatDate } = useLocale();
  const navigation = useAppNavigation();
  const formatTitle = useFormatTitle();
  const date = document.signedAt ?? document.sentAt;
  return (
    <ListRow
      title={formatTitle(document)}
      subtitle={date ? formatDate(date, 'medium') : undefined}
      leading={<IconTile icon={documentIcons[document.kind]} tone="neutral" />}
      trailing={document.status === 'signed' && <StatusBadge status="document.signed" />}
      hasChevron
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
    />
  );
}
