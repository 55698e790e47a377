import { useTranslation } from 'react-i18next';

import { type PurchaseOrderChangesRequest, useGetPurchaseOrderQuery, useUpdatePurchaseOrderMutation } from '@/api';
import { EditorLoader } from '@/components';
import type { ScreenProps } from '@/navigation';

import { OrderEditor } from '../components/OrderEditor';
import { buildOrderValues } from '../orderForm';

export function PurchaseOrderEditorScreen({ navigation, route }: ScreenProps<'PurchaseOrderEditor'>) {
  const id = route.params.orderId;
  const { t } = useTranslation();
  const [updateOrder] = useUpdatePurchaseOrderMutation();
  const title = t('inventory.order.edit');

  async function saveOrder(purchaseOrderChangesRequest: PurchaseOrderChangesRequest): Promise<void> {
    await updateOrder({ id, purchaseOrderChangesRequest }).unwrap();
    navigation.goBack();
  }

  return (
    <EditorLoader title={title} query={useGetPurchaseOrderQuery({ id })}>
      {(order) => (
        <OrderEditor title={title} subtitle={order.number} defaultValues={buildOrderValues(order)} onSave={saveOrder} />
      )}
    </EditorLoader>
  );
}
