import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text, useCopyLink } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { radius, spacing, useColor } from '@/theme';

type ShareableLinkProps = { url: string; onReplace: () => Promise<void>; children?: ReactNode };

/** A public link with its Copy, Share and Replace buttons. `children` are further buttons beside Share. */
export function ShareableLink({ url, onReplace, children }: ShareableLinkProps) {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  const copyLink = useCopyLink();
  return (
    <Column>
      <Row style={[styles.urlBox, { backgroundColor: useColor('background') }]}>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1} fill>
          {url}
        </Text>
        <Button variant="plain" icon={Copy} label={t('common.copy')} onPress={() => copyLink(url)} />
      </Row>
      <Row gap="sm" wrap>
        {children}
        <Button icon={Share2} label={t('common.share')} onPress={() => shareText(url)} fill />
      </Row>
      <Button variant="plain" label={t('documents.link.replace')} onPress={onReplace} />
    </Column>
  );
}

const styles = StyleSheet.create({
  urlBox: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radius.control },
});
