import { useTranslation } from 'react-i18next';

import type { PurchaseOrder } from '@/api';
import { Notice, statusAppearances } from '@/components';
import { displayStatusAppearances } from '@/features/documents';
import { isolateLeftToRight, joinDetails, useLocale } from '@/i18n';

/** Reports the receipt or the latest send. Renders nothing for a draft that nobody has tried to send. */
export function OrderNotice({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  if (order.deliveryState && order.status !== 'received') {
    const { labelKey, ...appearance } = displayStatusAppearances[order.deliveryState];
    return <Notice {...appearance} message={joinDetails(t(labelKey), order.deliveryError)} />;
  }
  const changedAt = order.receivedAt ?? order.sentAt;
  if (!changedAt) {
    return null;
  }
  const summary = joinDetails(t(`status.purchaseOrder.${order.status}`), formatDateTime(changedAt));
  const message = order.status === 'sent' ? `${summary}\n${isolateLeftToRight(order.supplierEmail)}` : summary;
  return <Notice {...statusAppearances[`purchaseOrder.${order.status}`]} message={message} />;
}
