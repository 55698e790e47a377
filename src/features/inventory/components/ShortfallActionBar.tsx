import { useTranslation } from 'react-i18next';

import type { PurchaseOrder } from '@/api';
import { Button, type ButtonProps, StickyBar } from '@/components';
import { useAppNavigation } from '@/navigation';

import { OrderActionBar } from './OrderActionBar';

type ShortfallActionBarProps = {
  draftCount: number;
  onlyDraft: PurchaseOrder | undefined;
  isCoveredByDrafts: boolean;
  buildAction: ButtonProps;
  onReviewOrders: () => void;
};

/** Offers to build orders until drafts cover every shortfall, then to send or review them. */
export function ShortfallActionBar({
  draftCount,
  onlyDraft,
  isCoveredByDrafts,
  buildAction,
  onReviewOrders,
}: ShortfallActionBarProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!isCoveredByDrafts || draftCount > 1) {
    const reviewAction = { label: t('inventory.shortfalls.review'), onPress: onReviewOrders };
    return (
      <StickyBar>
        <Button {...(isCoveredByDrafts ? reviewAction : buildAction)} fill />
      </StickyBar>
    );
  }
  return (
    onlyDraft && (
      <OrderActionBar
        order={onlyDraft}
        onQueued={() => navigation.navigate('PurchaseOrder', { orderId: onlyDraft.id })}
      />
    )
  );
}
