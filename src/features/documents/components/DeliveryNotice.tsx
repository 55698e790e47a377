import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentDetail } from '@/api';
import { Notice, useAnnouncement } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { useDescribeStatus } from '../hooks/useDescribeStatus';
import { type DisplayStatus, useDisplayStatus } from '../hooks/useDisplayStatus';
import { displayStatusAppearances } from './DocumentStatusBadge';

/** Reports the latest send. Renders nothing for a draft that nobody has tried to send. */
export function DeliveryNotice({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const describeStatus = useDescribeStatus();
  const status = useDisplayStatus(document);
  useAnnouncement(status !== 'draft' && t(displayStatusAppearances[status].labelKey));
  if (status === 'draft') {
    return null;
  }
  const detailsByStatus: Partial<Record<DisplayStatus, string>> = {
    queued: t('documents.delivery.queued'),
    sending: '',
    viewed: document.viewedAt ? formatDateTime(document.viewedAt, 'medium') : '',
    failed: document.deliveryError,
    unknown: document.deliveryError,
  };
  const { labelKey, ...appearance } = displayStatusAppearances[status];
  return (
    <View role="status">
      <Notice {...appearance} message={joinDetails(t(labelKey), detailsByStatus[status] ?? describeStatus(document))} />
    </View>
  );
}
