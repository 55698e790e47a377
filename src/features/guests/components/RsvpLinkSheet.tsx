import { Image } from 'expo-image';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type RsvpLink, useGetRsvpLinkQuery, useReplaceRsvpLinkMutation } from '@/api';
import { Button, Column, QueryPlaceholder, Sheet, Skeleton } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { ShareableLink } from '@/features/documents';
import { radius } from '@/theme';

import { useReplaceRsvpLink } from '../hooks/useReplaceRsvpLink';

const SKELETON_HEIGHT = 384;

export function RsvpLinkSheet({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const linkQuery = useGetRsvpLinkQuery({ id: eventId });
  return (
    <Sheet title={t('guests.link.title')} message={t('guests.link.message')} onClose={onClose}>
      {linkQuery.currentData ? (
        <LinkDetails eventId={eventId} link={linkQuery.currentData} />
      ) : (
        <QueryPlaceholder query={linkQuery} skeleton={<Skeleton height={SKELETON_HEIGHT} />} />
      )}
    </Sheet>
  );
}

function LinkDetails({ eventId, link }: { eventId: string; link: RsvpLink }) {
  const { t } = useTranslation();
  const { shareFile } = useDeviceServices();
  const replaceLink = useReplaceRsvpLink();
  const [replaceRsvpLink] = useReplaceRsvpLinkMutation();
  const qrCodeFile = { fileName: 'rsvp.png', mimeType: 'image/png', base64: link.qrCode.replace(/^[^,]*,/, '') };
  return (
    <Column>
      <Image source={{ uri: link.qrCode }} accessibilityLabel={t('guests.link.qrCode')} style={styles.qrCode} />
      <ShareableLink url={link.url} onReplace={() => replaceLink(() => replaceRsvpLink({ id: eventId }).unwrap())}>
        <Button
          variant="secondary"
          icon={QrCode}
          label={t('guests.link.shareQrCode')}
          onPress={() => shareFile(qrCodeFile)}
          fill
        />
      </ShareableLink>
    </Column>
  );
}

const styles = StyleSheet.create({
  qrCode: { width: 200, height: 200, alignSelf: 'center', borderRadius: radius.small },
});
