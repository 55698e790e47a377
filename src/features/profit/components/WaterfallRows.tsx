import { StyleSheet } from 'react-native';

import { Column, SummaryRow } from '@/components';
import { spacing } from '@/theme';

import { createRatioScale, type LabelledBar } from '../chartLayout';
import { HorizontalBar } from './HorizontalBar';

export function WaterfallRows({ bars }: { bars: LabelledBar[] }) {
  const getRatio = createRatioScale(bars);
  return (
    <Column gap="sm" testID="waterfall-rows" style={styles.rows}>
      {bars.map(({ part, from, to, name, amountText }) => (
        <Column key={part} gap="xxs">
          <SummaryRow label={name} value={amountText} />
          <HorizontalBar
            part={part}
            startRatio={getRatio(Math.min(from, to))}
            endRatio={getRatio(Math.max(from, to))}
          />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs } });
