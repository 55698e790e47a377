import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import type { ProfitPart } from '../chartLayout';

type HorizontalBarProps = { part: ProfitPart; startRatio?: number; endRatio: number };

/** Fills a track from `startRatio` to `endRatio`, which run from 0 to 1. */
export function HorizontalBar({ part, startRatio = 0, endRatio }: HorizontalBarProps) {
  const { chart, color } = useTheme();
  const extent = { marginStart: `${startRatio * 100}%`, width: `${(endRatio - startRatio) * 100}%` } as const;
  return (
    <View aria-hidden style={[styles.bar, styles.track, { backgroundColor: color.surfaceSunken }]}>
      <View style={[styles.bar, extent, { backgroundColor: chart[part] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.pill },
  track: { marginTop: spacing.xxs },
});
