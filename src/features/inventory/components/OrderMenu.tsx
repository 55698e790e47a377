import PackageCheck from 'lucide-react-native/icons/package-check';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { type PurchaseOrder, useDeletePurchaseOrderMutation } from '@/api';
import { useShareDownloadMutation } from '@/api/downloads';
import { MenuButton, useDestructiveConfirmations } from '@/components';
import { useAppNavigation } from '@/navigation';

export function OrderMenu({ order: { id, number, status } }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const { confirmDeletion } = useDestructiveConfirmations();
  const navigation = useAppNavigation();
  const [shareDownload] = useShareDownloadMutation();
  const [deleteOrder] = useDeletePurchaseOrderMutation();

  async function removeOrder(): Promise<void> {
    if (await confirmDeletion(t('inventory.deleteTitle', { name: number }))) {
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
    status === 'draft' && { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: removeOrder },
  ];
  return <MenuButton variant="headerSubtle" title={number} actions={actions} />;
}
