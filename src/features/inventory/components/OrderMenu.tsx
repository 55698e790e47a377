import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PurchaseOrder, useDeletePurchaseOrderMutation } from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import { ActionSheet, IconButton, useOverlays } from '@/components';
import { useAppNavigation } from '@/navigation';

export function OrderMenu({ order: { id, number, status } }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const navigation = useAppNavigation();
  const [shareDownload] = useShareDownloadMutation();
  const [deleteOrder] = useDeletePurchaseOrderMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const title = t('inventory.deleteTitle', { name: number });
    if (await confirm({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
      await deleteOrder({ id }).unwrap();
      navigation.goBack();
    }
  }

  const actions = [
    {
      label: t('documents.sharePdf'),
      icon: Share,
      onPress: () => shareDownload({ path: `/purchase-orders/${id}/pdf`, fileName: `${number}.pdf` }).unwrap(),
    },
    status === 'draft' && {
      label: t('inventory.order.receive'),
      icon: PackageCheck,
      onPress: () => navigation.navigate('ReceiveOrder', { orderId: id }),
    },
    status === 'draft' && { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        variant="headerSubtle"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={number} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
