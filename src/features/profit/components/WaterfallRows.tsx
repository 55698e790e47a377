import { StyleSheet, View } from 'react-native';

import { Column, SummaryRow } from '@/components';
import { spacing, useTheme } from '@/theme';

import { createRatioScale, type LabelledBar } from '../chartLayout';

export function WaterfallRows({ bars }: { bars: LabelledBar[] }) {
  const { chart, color } = useTheme();
  const getRatio = createRatioScale(bars);
  return (
    <Column gap="sm" testID="waterfall-rows" style={styles.rows}>
      {bars.map(({ part, from, to, name, amountText }) => (
        <Column key={part} gap="xxs">
          <SummaryRow label={name} value={amountText} />
          <View style={[styles.bar, { backgroundColor: color.surfaceSunken }]}>
            <View
              style={[
                styles.bar,
                {
                  marginStart: `${getRatio(Math.min(from, to)) * 100}%`,
                  width: `${Math.abs(getRatio(to) - getRatio(from)) * 100}%`,
                  backgroundColor: chart[part],
                },
              ]}
            />
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  bar: { height: spacing.md, borderRadius: spacing.xs },
});
