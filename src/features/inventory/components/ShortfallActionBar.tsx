import { useTranslation } from 'react-i18next';

import type { PurchaseOrder } from '@/api';
import { Button, type ButtonProps, StickyBar } from '@/components';
import { useAppNavigation } from '@/navigation';

import { OrderActionBar } from './OrderActionBar';

type ShortfallActionBarProps = {
  drafts: PurchaseOrder[];
  isCoveredByDrafts: boolean;
  buildAction: ButtonProps;
  onReviewOrders: () => void;
};

/** Offers to build orders until drafts cover every shortfall, then to send or review them. */
export function ShortfallActionBar({
  drafts,
  isCoveredByDrafts,
  buildAction,
  onReviewOrders,
}: ShortfallActionBarProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!isCoveredByDrafts || drafts.length > 1) {
    const reviewAction = { label: t('inventory.shortfalls.review'), onPress: onReviewOrders };
    return (
      <StickyBar>
        <Button {...(isCoveredByDrafts ? reviewAction : buildAction)} fill />
      </StickyBar>
    );
  }
  const [draft] = drafts;
  return (
    draft && (
      <OrderActionBar order={draft} onQueued={() => navigation.navigate('PurchaseOrder', { orderId: draft.id })} />
    )
  );
}
