import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '@/api';
import { useLocale } from '@/i18n';

/** Returns a function that says when, and by whom, a document reached its status. */
export function useDescribeStatus(): (document: DocumentSummary) => string {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  return ({ signedAt, signerName, viewedAt, sentAt, recipientCount }) => {
    if (signedAt) {
      return t('documents.signedBy', { name: signerName, date: formatDate(signedAt, 'medium') });
    }
    if (viewedAt) {
      return t('documents.openedOn', { date: formatDate(viewedAt, 'medium') });
    }
    return sentAt
      ? t('documents.sentTo', { count: recipientCount, date: formatDate(sentAt, 'medium') })
      : t('documents.notSentYet');
  };
}
