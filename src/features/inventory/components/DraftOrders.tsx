import { useTranslation } from 'react-i18next';

import type { PurchaseOrder } from '@/api';
import { SectionHeader } from '@/components';
import { useAppNavigation } from '@/navigation';

import { OrderCard } from './OrderCard';

export function DraftOrders({ drafts }: { drafts: PurchaseOrder[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader
        title={drafts.length === 1 ? t('inventory.order.title') : t('inventory.order.listTitle')}
        detail={t('inventory.shortfalls.builtFrom')}
      />
      {drafts.map((order) => (
        <OrderCard
          key={order.id}
          order={order}
          onPress={() => navigation.navigate('PurchaseOrder', { orderId: order.id })}
        />
      ))}
    </>
  );
}
