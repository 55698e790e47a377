import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseOrder } from '@/api';
import { Button, StickyBar } from '@/components';
import { useAppNavigation } from '@/navigation';

import { SendOrderSheet } from './SendOrderSheet';

/** The next steps of a draft or sent order. */
export function OrderActionBar({ order, onQueued }: { order: PurchaseOrder; onQueued?: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSending = order.deliveryState === 'sending';
  const params = { orderId: order.id };
  const sendProps = { isLoading: isSending, onPress: () => setIsSheetOpen(true) };
  return (
    <>
      {order.status === 'draft' ? (
        <StickyBar>
          <Button
            label={t('inventory.order.edit')}
            variant="secondary"
            isDisabled={isSending}
            onPress={() => navigation.navigate('PurchaseOrderEditor', params)}
            fill
          />
          <Button label={t('inventory.order.send')} fill {...sendProps} />
        </StickyBar>
      ) : (
        <StickyBar>
          <Button label={t('documents.resend')} variant="secondary" {...sendProps} fill />
          <Button
            label={t('inventory.order.receive')}
            fill
            onPress={() => navigation.navigate('ReceiveOrder', params)}
          />
        </StickyBar>
      )}
      {isSheetOpen && <SendOrderSheet order={order} onQueued={onQueued} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
