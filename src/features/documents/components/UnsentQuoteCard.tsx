import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '@/api';
import { useAppNavigation } from '@/navigation';

import { useDocument } from '../hooks/useDocument';
import { DocumentCard } from './DocumentCard';
import { DocumentStatusBadge } from './DocumentStatusBadge';

export function UnsentQuoteCard({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: detail } = useDocument(document.id);
  return (
    <DocumentCard
      documentId={document.id}
      title={t(`documents.kinds.${document.kind}`)}
      subtitle={t('documents.notSentYet')}
      badge={<DocumentStatusBadge document={document} />}
      amount={detail?.totals?.gross}
      needsSending
      onOpen={() => navigation.navigate('SendDocument', { documentId: document.id })}
    />
  );
}
