import { StyleSheet, View } from 'react-native';

import { useGetDocumentPagesQuery } from '@/api';
import { borderWidth, radius, useTheme } from '@/theme';

import { PageImage } from './PageImage';

const THUMBNAIL_WIDTH = 66;

export function DocumentThumbnail({ documentId }: { documentId: string }) {
  const { currentData: pages } = useGetDocumentPagesQuery({ id: documentId });
  return (
    <View aria-hidden style={[styles.frame, { borderColor: useTheme().color.border }]}>
      <PageImage url={pages?.pageUrls[0]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_WIDTH,
    borderWidth: borderWidth.default,
    borderRadius: radius.small / 2,
    overflow: 'hidden',
  },
});
