import { useTranslation } from 'react-i18next';

import { type PurchaseOrderChangesRequest, useCreatePurchaseOrderMutation } from '@/api';
import type { ScreenProps } from '@/navigation';

import { OrderEditor } from '../components/OrderEditor';

export function NewPurchaseOrderScreen({ navigation, route }: ScreenProps<'NewPurchaseOrder'>) {
  const { t } = useTranslation();
  const [createOrder] = useCreatePurchaseOrderMutation();

  async function saveOrder(changes: PurchaseOrderChangesRequest): Promise<void> {
    const { id } = await createOrder({ purchaseOrderCreationRequest: { ...changes, ...route.params } }).unwrap();
    navigation.replace('PurchaseOrder', { orderId: id });
  }

  return (
    <OrderEditor title={t('inventory.order.new')} defaultValues={{ supplier: '', lines: [] }} onSave={saveOrder} />
  );
}
