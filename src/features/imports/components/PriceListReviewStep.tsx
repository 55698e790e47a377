import Columns3 from 'lucide-react-native/icons/columns-3';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplyPriceListMutation } from '@/api';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScrollBody,
  StickyBar,
  useOverlays,
} from '@/components';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import type { PriceListSettings, ReviewedPriceList } from '../hooks/usePriceListImport';
import { PriceChangeList } from './PriceChangeList';
import { PriceListSettingsSheet } from './PriceListSettingsSheet';

type PriceListReviewStepProps = {
  priceList: ReviewedPriceList;
  onReview: (settings: PriceListSettings) => Promise<void>;
  onChooseFile: () => Promise<void>;
};

export function PriceListReviewStep({ priceList, onReview, onChooseFile }: PriceListReviewStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm, showToast } = useOverlays();
  const [applyPriceList] = useApplyPriceListMutation();
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const { file, settings, review } = priceList;
  const changeCount = review.counts.new + review.counts.changed;
  const mappedColumns = review.columns.filter((_, index) => Object.values(review.mapping).includes(index));
  const openSettings = () => setAreSettingsOpen(true);

  async function savePrices(): Promise<void> {
    const skipRejected = review.counts.rejected > 0;
    const title = t('imports.skipRejected', { count: review.counts.rejected });
    if (skipRejected && !(await confirm({ title, confirmLabel: t('common.continue') }))) {
      return;
    }
    const counts = await applyPriceList({ ...settings, skipRejected, priceListFileRequest: { file } }).unwrap();
    showToast(t('imports.applied', { count: counts.new + counts.changed }));
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          isPlain
          title={t('imports.changesTitle')}
          subtitle={file.name}
          actions={<IconButton icon={FileUp} label={t('imports.chooseAnotherFile')} onPress={onChooseFile} />}
        />
      }
      footer={
        changeCount > 0 && (
          <StickyBar>
            <Button fill label={t('imports.apply', { count: changeCount })} onPress={savePrices} />
          </StickyBar>
        )
      }
    >
      {review.isMappingComplete ? (
        <PriceChangeList
          review={review}
          onRefresh={() => onReview(settings)}
          header={
            <ListCard>
              <ListRow
                leading={<IconTile icon={Columns3} />}
                title={t('imports.settings')}
                subtitle={joinDetails(...mappedColumns.map((column) => column.heading))}
                onPress={openSettings}
              />
            </ListCard>
          }
        />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={Columns3}
            title={t('imports.settings')}
            message={t('imports.mappingHelp')}
            action={{ label: t('common.choose'), onPress: openSettings }}
          />
        </ScrollBody>
      )}
      {areSettingsOpen && (
        <PriceListSettingsSheet priceList={priceList} onChange={onReview} onClose={() => setAreSettingsOpen(false)} />
      )}
    </Screen>
  );
}
