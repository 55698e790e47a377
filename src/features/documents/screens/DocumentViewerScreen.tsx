import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, useWindowDimensions } from 'react-native';

import { useGetDocumentPagesQuery } from '@/api';
import { Header, IconButton, QueryBoundary, Screen, useContentPadding } from '@/components';
import type { ScreenProps } from '@/navigation';
import { spacing } from '@/theme';

import { PageImage } from '../components/PageImage';
import { ShareDocumentButton } from '../components/ShareDocumentButton';

const ZOOM_SCALE = 2;

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const pagesQuery = useGetDocumentPagesQuery({ id: documentId });
  const pages = pagesQuery.currentData;
  const [isZoomed, setIsZoomed] = useState(false);
  const width = useWindowDimensions().width * (isZoomed ? ZOOM_SCALE : 1);
  const contentPadding = useContentPadding();
  return (
    <Screen
      header={
        <Header
          isPlain
          title={pages?.title ?? t('documents.preview')}
          subtitle={pages && t('documents.pageCount', { count: pages.pageUrls.length })}
          actions={
            <>
              <IconButton
                icon={isZoomed ? ZoomOut : ZoomIn}
                label={isZoomed ? t('documents.zoomOut') : t('documents.zoomIn')}
                variant="surface"
                isDisabled={!pages}
                onPress={() => setIsZoomed(!isZoomed)}
              />
              <ShareDocumentButton documentId={documentId} />
            </>
          }
        />
      }
    >
      <QueryBoundary query={pagesQuery} skeleton={<PageImage />}>
        {({ pageUrls }) => (
          <ScrollView horizontal scrollEnabled={isZoomed}>
            <FlatList
              data={pageUrls}
              renderItem={({ item, index }) => (
                <PageImage url={item} label={t('documents.page', { page: index + 1 })} />
              )}
              style={{ width }}
              contentContainerStyle={[contentPadding, { gap: spacing.md, paddingHorizontal: spacing.sm }]}
            />
          </ScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
