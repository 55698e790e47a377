import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetDocumentPagesQuery } from '@/api';
import { Card, Icon, Row, Skeleton, Text } from '@/components';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { radius, spacing, useTheme } from '@/theme';

import { PageImage } from './PageImage';

const PREVIEW_HEIGHT = 244;

export function DocumentPreviewCard({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: pages, isError } = useGetDocumentPagesQuery({ id: documentId });
  const caption = joinDetails(
    t('documents.preview'),
    pages && t('documents.pageCount', { count: pages.pageUrls.length }),
  );
  return (
    <Card gap="none" style={styles.card} onPress={() => navigation.navigate('DocumentViewer', { documentId })}>
      <View aria-hidden style={[styles.viewport, { backgroundColor: useTheme().color.border }]}>
        {pages || isError ? <PageImage url={pages?.pageUrls[0]} /> : <Skeleton height={PREVIEW_HEIGHT} />}
      </View>
      <Row gap="sm" justify="space-between" wrap style={styles.footer}>
        <Text variant="bodySmall" color="textSecondary">
          {isError && !pages ? t('errors.loadFailed') : caption}
        </Text>
        <Row gap="sm">
          <Icon icon={Maximize2} color="textLink" size="inline" />
          <Text variant="buttonSmall" color="textLink">
            {t('documents.viewFullSize')}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.none },
  viewport: {
    height: PREVIEW_HEIGHT,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xxl,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    overflow: 'hidden',
  },
  footer: { paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.md },
});
