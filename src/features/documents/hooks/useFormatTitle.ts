import { useTranslation } from 'react-i18next';

import type { DocumentSummary } from '@/api';
import { joinDetails } from '@/i18n';

/** Returns a function that names a document. By default a first version has no version label. */
export function useFormatTitle(): (document: DocumentSummary, hasVersionLabel?: boolean) => string {
  const { t } = useTranslation();
  return ({ kind, title, version }, hasVersionLabel = version > 1) =>
    kind === 'invoice'
      ? title
      : joinDetails(t(`documents.kinds.${kind}`), hasVersionLabel && t('documents.version', { version }));
}
