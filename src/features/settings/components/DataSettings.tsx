import Calculator from 'lucide-react-native/icons/calculator';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useShareDownloadMutation } from '@/api/downloads';
import { IconTile, ListCard, ListRow, SectionHeader, useAsyncAction } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useTheme } from '@/theme';

export function DataSettings() {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { getToday } = useLocale();
  const navigation = useAppNavigation();
  const [shareDownload] = useShareDownloadMutation();
  const [exportData, isExporting] = useAsyncAction(() =>
    shareDownload({ path: '/business/export', fileName: `tureen-${getToday()}.zip` }).unwrap(),
  );
  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <ListCard>
        <ListRow
          title={t('settings.data.accounting')}
          subtitle={t('settings.data.accountingSummary')}
          leading={<IconTile icon={Calculator} />}
          onPress={() => navigation.navigate('Accounting')}
        />
        <ListRow
          title={t('settings.data.export')}
          subtitle={t('settings.data.exportSummary')}
          leading={<IconTile icon={Download} />}
          trailing={isExporting && <ActivityIndicator aria-label={t('common.loading')} color={color.primary} />}
          onPress={exportData}
        />
      </ListCard>
    </>
  );
}
