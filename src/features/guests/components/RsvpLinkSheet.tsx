import { Image } from 'expo-image';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type RsvpLink, useGetRsvpLinkQuery, useReplaceRsvpLinkMutation } from '@/api';
import { Button, Column, QueryPlaceholder, Row, Sheet, Text, useCopyLink } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { radius } from '@/theme';

import { useReplaceLink } from '../hooks/useReplaceLink';

export function RsvpLinkSheet({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const linkQuery = useGetRsvpLinkQuery({ id: eventId });
  return (
    <Sheet title={t('guests.link.title')} message={t('guests.link.message')} onClose={onClose}>
      {linkQuery.currentData ? (
        <LinkDetails eventId={eventId} link={linkQuery.currentData} />
      ) : (
        <QueryPlaceholder query={linkQuery} />
      )}
    </Sheet>
  );
}

function LinkDetails({ eventId, link }: { eventId: string; link: RsvpLink }) {
  const { t } = useTranslation();
  const deviceServices = useDeviceServices();
  const copyLink = useCopyLink();
  const replaceLink = useReplaceLink();
  const [replaceRsvpLink] = useReplaceRsvpLinkMutation();
  const qrCodeFile = { fileName: 'rsvp.png', mimeType: 'image/png', base64: link.qrCode.replace(/^[^,]*,/, '') };
  return (
    <Column>
      <Image source={{ uri: link.qrCode }} accessibilityLabel={t('guests.link.qrCode')} style={styles.qrCode} />
      <Text variant="bodySmall" color="textSecondary" isCentered selectable>
        {link.url}
      </Text>
      <Button icon={Share2} label={t('common.share')} onPress={() => deviceServices.shareText(link.url)} />
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          isSmall
          fill
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copyLink(link.url)}
        />
        <Button
          variant="secondary"
          isSmall
          fill
          icon={QrCode}
          label={t('guests.link.shareQrCode')}
          onPress={() => deviceServices.shareFile(qrCodeFile)}
        />
      </Row>
      <Button
        variant="plain"
        label={t('guests.link.replace')}
        onPress={() => replaceLink(() => replaceRsvpLink({ id: eventId }).unwrap())}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  qrCode: { width: 200, height: 200, alignSelf: 'center', borderRadius: radius.small },
});
