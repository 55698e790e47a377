import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseOrder, PurchaseOrderSummary } from '@/api';
import { ListCard, SectionHeader } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { OrderCard } from './OrderCard';
import { OrderRow } from './OrderRow';

type DraftOrdersProps = {
  drafts: PurchaseOrderSummary[];
  /** The detail of a single draft, which is shown with its lines. */
  onlyDraft: PurchaseOrder | undefined;
};

export function DraftOrders({ drafts, onlyDraft }: DraftOrdersProps) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useAppNavigation();
  const openOrder = (orderId: string) => navigation.navigate('PurchaseOrder', { orderId });
  const groups = [
    { origin: t('inventory.shortfalls.builtFrom'), orders: drafts.filter((order) => order.hasBuiltLines) },
    { origin: t('inventory.shortfalls.enteredManually'), orders: drafts.filter((order) => !order.hasBuiltLines) },
  ].filter(({ orders }) => orders.length > 0);
  return groups.map(({ origin, orders }) => (
    <Fragment key={origin}>
      <SectionHeader
        title={orders.length === 1 ? t('inventory.order.title') : t('inventory.order.listTitle')}
        detail={origin}
      />
      {onlyDraft ? (
        <OrderCard order={onlyDraft} onPress={() => openOrder(onlyDraft.id)} />
      ) : (
        <ListCard>
          {orders.map((order) => (
            <OrderRow
              key={order.id}
              order={order}
              detail={formatDate(order.createdAt)}
              hasTotal
              onPress={() => openOrder(order.id)}
            />
          ))}
        </ListCard>
      )}
    </Fragment>
  ));
}
