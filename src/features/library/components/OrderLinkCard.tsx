import { Image } from 'expo-image';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetOrderLinkQuery } from '@/api';
import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Sheet,
  Skeleton,
  SplitRow,
  Text,
  Touchable,
  useCopyLink,
} from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

const THUMBNAIL_SIZE = 88;

export function OrderLinkCard({ hasPublishedPackage }: { hasPublishedPackage: boolean }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { business } = useAccount();
  const copyLink = useCopyLink();
  const navigation = useAppNavigation();
  const deviceServices = useDeviceServices();
  const { data: orderLink, isFetching } = useGetOrderLinkQuery();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  if (!orderLink) {
    return (
      isFetching && (
        <Card>
          <Skeleton width="40%" height={spacing.lg} />
          <Skeleton height={THUMBNAIL_SIZE} />
          <Skeleton height={size.buttonSmall} />
        </Card>
      )
    );
  }
  const { url, qrCode } = orderLink;
  const displayUrl = url.replace(/^https?:\/\//, '');

  return (
    <Card gap="xxs">
      <SplitRow align="flex-start">
        <Column gap="none" fill>
          <Text variant="heading3" role="heading">
            {t('library.orderLink')}
          </Text>
          <Text variant="bodySmall" color={hasPublishedPackage ? 'textSecondary' : 'warning'}>
            {t(hasPublishedPackage ? 'library.orderLinkHelp' : 'library.orderLinkEmptyHelp')}
          </Text>
          <Touchable aria-label={t('library.previewOrderPage')} onPress={() => navigation.navigate('OrderPagePreview')}>
            <Row gap="xs" style={styles.link}>
              <Icon icon={Link} color="textLink" size="inline" />
              <Text variant="label" color="textLink" numberOfLines={1} ellipsizeMode="middle">
                {displayUrl}
              </Text>
            </Row>
          </Touchable>
        </Column>
        <Image source={{ uri: qrCode }} alt="" style={[styles.thumbnail, { borderColor: color.border }]} />
      </SplitRow>
      <Row gap="sm" wrap>
        <Button label={t('common.share')} icon={Share} isSmall fill onPress={() => deviceServices.shareText(url)} />
        <Button label={t('common.copy')} icon={Copy} variant="secondary" isSmall onPress={() => copyLink(url)} />
        <IconButton
          icon={QrCode}
          label={t('library.qrCode')}
          variant="secondary"
          onPress={() => setIsQrCodeOpen(true)}
        />
      </Row>
      {isQrCodeOpen && (
        <Sheet title={business.name} message={t('library.qrCodeHelp')} onClose={() => setIsQrCodeOpen(false)}>
          <Image source={{ uri: qrCode }} alt={t('library.qrCode')} style={styles.qrCode} />
          <Text variant="title" color="textLink" isCentered selectable>
            {displayUrl}
          </Text>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touchTargetMin },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.small,
    borderWidth: borderWidth.default,
  },
  qrCode: { alignSelf: 'center', width: '85%', aspectRatio: 1, borderRadius: radius.card },
});
