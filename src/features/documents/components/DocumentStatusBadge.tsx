import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge, statusAppearances } from '@/components';

import { type DocumentStatusFields, useDisplayStatus } from '../hooks/useDisplayStatus';

export const displayStatusAppearances = {
  draft: { ...statusAppearances['document.draft'], labelKey: 'status.document.draft' },
  sent: { ...statusAppearances['document.sent'], labelKey: 'status.document.sent' },
  viewed: { ...statusAppearances['document.viewed'], labelKey: 'status.document.viewed' },
  signed: { ...statusAppearances['document.signed'], labelKey: 'status.document.signed' },
  queued: { tone: 'warning', icon: RefreshCw, labelKey: 'status.flag.pendingSync' },
  sending: { tone: 'neutral', icon: Send, labelKey: 'documents.delivery.sending' },
  failed: { tone: 'danger', icon: CircleAlert, labelKey: 'documents.delivery.failed' },
  unknown: { tone: 'warning', icon: TriangleAlert, labelKey: 'documents.delivery.unknown' },
} as const;

export function DocumentStatusBadge({ document }: { document: DocumentStatusFields }) {
  const { t } = useTranslation();
  const { labelKey, ...appearance } = displayStatusAppearances[useDisplayStatus(document)];
  return <Badge label={t(labelKey)} {...appearance} />;
}
