import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';

import { useGetPurchaseOrderQuery } from '@/api';
import { Header, IconTile, ListCard, ListRow, QueryView, Screen } from '@/components';
import type { ScreenProps } from '@/navigation';

import { OrderActionBar } from '../components/OrderActionBar';
import { OrderCard } from '../components/OrderCard';
import { OrderMenu } from '../components/OrderMenu';
import { OrderNotice } from '../components/OrderNotice';

export function PurchaseOrderScreen({ route }: ScreenProps<'PurchaseOrder'>) {
  const { t } = useTranslation();
  const query = useGetPurchaseOrderQuery({ id: route.params.orderId });
  const loadedOrder = query.currentData;
  return (
    <Screen
      header={
        <Header
          title={t('inventory.order.title')}
          subtitle={loadedOrder?.number}
          actions={loadedOrder && <OrderMenu order={loadedOrder} />}
        />
      }
      footer={loadedOrder && loadedOrder.status !== 'received' && <OrderActionBar order={loadedOrder} />}
    >
      <QueryView query={query}>
        {(order) => (
          <>
            <OrderNotice order={order} />
            <OrderCard order={order} />
            {Boolean(order.note) && (
              <ListCard>
                <ListRow overline={t('common.notes')} title={order.note} leading={<IconTile icon={StickyNote} />} />
              </ListCard>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
