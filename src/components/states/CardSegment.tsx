import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Divider } from '../display/Card';

/** One row's slice of a card, so that a virtualized list looks like a `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const { color, cardBorderWidth } = useTheme();
  const surface = {
    backgroundColor: color.surface,
    borderColor: color.border,
    borderWidth: cardBorderWidth,
    borderTopWidth: isFirst ? cardBorderWidth : 0,
    borderBottomWidth: isLast ? cardBorderWidth : 0,
  };
  return (
    <View style={[styles.segment, surface, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.cardPadding },
  firstSegment: { paddingTop: spacing.xs, borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  lastSegment: { paddingBottom: spacing.xs, borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
});
