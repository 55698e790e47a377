import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PurchaseOrder, usePagedQuery } from '@/api';
import { Button, ChipRow, QueryList, StickyBar } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { OrderRow } from './OrderRow';

const STATUSES = ['draft', 'sent', 'received'] as const;

export function OrdersTab({ locationId }: { locationId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<PurchaseOrder['status']>();
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`status.purchaseOrder.${value}`) })),
  ];
  return (
    <>
      <QueryList
        query={usePagedQuery('listPurchaseOrders', { locationId, status })}
        variant="rows"
        header={<ChipRow options={statusOptions} value={status} onChange={setStatus} />}
        renderItem={(order) => (
          <OrderRow
            order={order}
            detail={formatDate(order.receivedAt ?? order.sentAt ?? order.createdAt)}
            hasTotal
            onPress={() => navigation.navigate('PurchaseOrder', { orderId: order.id })}
          />
        )}
        emptyState={{ icon: Truck, title: t('inventory.order.emptyTitle'), message: t('inventory.order.emptyMessage') }}
      />
      <StickyBar>
        <Button
          label={t('inventory.order.new')}
          fill
          onPress={() => navigation.navigate('NewPurchaseOrder', { locationId })}
        />
      </StickyBar>
    </>
  );
}
