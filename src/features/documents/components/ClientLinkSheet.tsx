import Copy from 'lucide-react-native/icons/copy';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { useReplaceClientLinkMutation } from '@/api';
import { ActionSheet, useCopyLink, useOverlays } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';

export function ClientLinkSheet({ eventId, url, onClose }: { eventId: string; url: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  const deviceServices = useDeviceServices();
  const copyLink = useCopyLink();
  const [replaceClientLink] = useReplaceClientLinkMutation();

  async function replaceLink(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('documents.link.replaceTitle'),
      message: t('documents.link.replaceMessage'),
      confirmLabel: t('documents.link.replace'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await replaceClientLink({ id: eventId }).unwrap();
      showToast(t('documents.link.replaced'));
    }
  }

  return (
    <ActionSheet
      title={t('documents.link.title')}
      onClose={onClose}
      actions={[
        { label: t('common.share'), icon: Share2, onPress: () => deviceServices.shareText(url) },
        { label: t('common.copy'), icon: Copy, onPress: () => copyLink(url) },
        { label: t('documents.link.replace'), icon: Link2Off, isDestructive: true, onPress: replaceLink },
      ]}
    />
  );
}
