import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useGetDocumentPagesQuery } from '@/api';
import { Icon, IconButton, IconTile, ListCard, ListRow, Row, Text } from '@/components';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { PreviewFrame } from './PreviewFrame';

export function DocumentPreviewCard({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: pages, error, refetch } = useGetDocumentPagesQuery({ id: documentId });
  if (error && !pages) {
    return (
      <ListCard>
        <ListRow
          title={t('documents.preview')}
          subtitle={hasErrorCode(error, 'unreachable') ? t('documents.previewOffline') : t('errors.loadFailed')}
          leading={<IconTile icon={ImageOff} tone="neutral" />}
          trailing={<IconButton icon={RefreshCw} label={t('common.tryAgain')} onPress={refetch} />}
        />
      </ListCard>
    );
  }
  return (
    <PreviewFrame pageUrl={pages?.pageUrls[0]} onPress={() => navigation.navigate('DocumentViewer', { documentId })}>
      <Text variant="bodySmall" color="textSecondary">
        {joinDetails(t('documents.preview'), pages && t('documents.pageCount', { count: pages.pageUrls.length }))}
      </Text>
      <Row gap="sm">
        <Icon icon={Maximize2} color="textLink" size="inline" />
        <Text variant="buttonSmall" color="textLink">
          {t('documents.viewFullSize')}
        </Text>
      </Row>
    </PreviewFrame>
  );
}
