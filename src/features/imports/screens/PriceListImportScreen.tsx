import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { useShareDownloadMutation } from '@/api/downloads';
import { Button, Card, EmptyState, Header, Screen, ScrollBody, Text } from '@/components';

import { PriceListReviewStep } from '../components/PriceListReviewStep';
import { usePriceListImport } from '../hooks/usePriceListImport';

const EXPORT_DOWNLOAD = { path: '/price-list/export', fileName: 'price-book.csv' };

export function PriceListImportScreen() {
  const { t } = useTranslation();
  const { priceList, chooseFile, reviewFile } = usePriceListImport();
  const [shareDownload] = useShareDownloadMutation();
  if (priceList) {
    return (
      <PriceListReviewStep
        priceList={priceList}
        onReview={(settings) => reviewFile(priceList.file, settings)}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <Screen header={<Header isPlain title={t('library.importPriceList')} />}>
      <ScrollBody>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('imports.priceListTitle')}
          message={t('imports.priceListMessage')}
          action={{ label: t('imports.chooseFile'), icon: FileUp, onPress: chooseFile }}
        />
        <Card gap="sm">
          <Button
            label={t('imports.export')}
            icon={Download}
            variant="secondary"
            isSmall
            onPress={() => shareDownload(EXPORT_DOWNLOAD).unwrap()}
          />
          <Text variant="bodySmall" color="textSecondary" isCentered>
            {t('imports.exportHelp')}
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
