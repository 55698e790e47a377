import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n';
import { dismissRefusal, selectPendingCount } from '@/offline/actionQueueSlice';
import { selectIsOffline } from '@/offline/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { radius, spacing, useTheme } from '@/theme';

import { IconButton } from '../controls/IconButton';
import { Notice } from '../display/Notice';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

function OfflineBanner() {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const pendingCount = useAppSelector(selectPendingCount);
  const lastSyncAt = useAppSelector((state) => state.offlineCache.lastSyncAt);
  const sentences = [
    t('offline.title'),
    pendingCount > 0 && t('offline.pendingChanges', { count: pendingCount }),
    lastSyncAt && t('offline.lastSync', { time: formatDateTime(lastSyncAt) }),
  ];
  return (
    <Row
      gap="sm"
      role="status"
      style={[styles.frame, styles.offline, { backgroundColor: useTheme().color.surfaceInverse }]}
    >
      <Icon icon={WifiOff} color={useTheme().isDark ? 'textInverse' : 'accent'} size="inline" />
      <Text variant="bodySmall" color="textInverse" fill>
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Row>
  );
}

/** Reports a queued action that the server refused, until it is dismissed, or else a missing connection. */
export function SyncBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const refusalMessage = useAppSelector((state) => state.actionQueue.refusalMessages[0]);
  const refusalNotice = refusalMessage !== undefined && t('offline.refused', { message: refusalMessage });
  useAnnouncement(useIsFocused() && (refusalNotice || (isOffline && t('offline.title'))));
  if (refusalNotice) {
    const dismissButton = <IconButton icon={X} label={t('common.close')} onPress={() => dispatch(dismissRefusal())} />;
    return (
      <View role="alert" style={styles.frame}>
        <Notice tone="danger" icon={CircleAlert} message={refusalNotice} action={dismissButton} />
      </View>
    );
  }
  return isOffline ? <OfflineBanner /> : null;
}

const styles = StyleSheet.create({
  frame: { marginTop: spacing.md, marginHorizontal: spacing.screenGutter },
  offline: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radius.control },
});
