import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClientLinkQuery, useReplaceClientLinkMutation } from '@/api';
import { ActionSheet, IconTile, ListRow, useCopyLink, useOverlays } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';

export function ClientLinkRow({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currentData: link, isError, refetch } = useGetClientLinkQuery({ id: eventId });

  function openSheet(): void {
    refetch(); // Someone else may have replaced the link.
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        title={t('documents.link.title')}
        subtitle={isError && !link ? t('errors.loadFailed') : t('documents.link.description')}
        leading={<IconTile icon={Link2} />}
        onPress={openSheet}
      />
      {isSheetOpen && link && (
        <ClientLinkSheet eventId={eventId} url={link.url} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function ClientLinkSheet({ eventId, url, onClose }: { eventId: string; url: string; onClose: () => void }) {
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
