import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import type { PurchaseOrder, PurchaseOrderSummary } from '@/api';
import { Badge, IconTile, ListRow, StatusBadge, Text } from '@/components';
import { displayStatusAppearances } from '@/features/documents';
import { joinDetails, useLocale } from '@/i18n';

import { useDeliveryPolling } from '../hooks/useDeliveryPolling';

function OrderStatusBadge({ order }: { order: PurchaseOrder | PurchaseOrderSummary }) {
  const { t } = useTranslation();
  useDeliveryPolling(order);
  if (order.status !== 'draft' || !order.deliveryState) {
    return <StatusBadge status={`purchaseOrder.${order.status}`} />;
  }
  const { labelKey, ...appearance } = displayStatusAppearances[order.deliveryState];
  return <Badge label={t(labelKey)} {...appearance} />;
}

type OrderRowProps = {
  order: PurchaseOrder | PurchaseOrderSummary;
  detail: string;
  hasTotal?: boolean;
  onPress?: () => void;
};

export function OrderRow({ order, detail, hasTotal, onPress }: OrderRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  return (
    <ListRow
      title={order.supplier || t('inventory.order.noSupplier')}
      subtitle={joinDetails(order.number, detail)}
      leading={<IconTile icon={Truck} />}
      onPress={onPress}
      trailing={
        <>
          {hasTotal && (
            <Text variant="title" isNumeric>
              {formatMoney(order.total)}
            </Text>
          )}
          <OrderStatusBadge order={order} />
        </>
      }
    />
  );
}
