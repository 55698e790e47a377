import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Row } from '@/components';
import { radius, size, spacing, useColor } from '@/theme';

import { PageImage } from './PageImage';

const VIEWPORT_HEIGHT = 244;

type PreviewFrameProps = { pageUrl?: string; onPress?: () => void; children: ReactNode };

/** A card with the top of a page, and `children` in a row below it. */
export function PreviewFrame({ pageUrl, onPress, children }: PreviewFrameProps) {
  return (
    <Card gap="none" style={styles.card} onPress={onPress}>
      <View aria-hidden style={[styles.viewport, { backgroundColor: useColor('border') }]}>
        <PageImage url={pageUrl} />
      </View>
      <Row gap="sm" justify="space-between" wrap style={styles.footer}>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.none },
  viewport: {
    height: VIEWPORT_HEIGHT,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xxl,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    overflow: 'hidden',
  },
  footer: { minHeight: size.touchTargetMin, paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.md },
});
