import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { Column, ColumnLabel, Row } from '@/components';
import { spacing } from '@/theme';

import { createVerticalScale, type LabelledBar } from '../chartLayout';
import { BarPlot } from './BarPlot';

const PLOT_HEIGHT = 148;

type WaterfallColumnsProps = { bars: LabelledBar[]; onLabelLayout: (event: LayoutChangeEvent) => void };

export function WaterfallColumns({ bars, onLabelLayout }: WaterfallColumnsProps) {
  const getY = createVerticalScale(bars, PLOT_HEIGHT);
  return (
    <Column gap="sm" style={styles.columns}>
      <BarPlot bars={bars} columnCount={bars.length} height={PLOT_HEIGHT} hasConnectors />
      <Row gap="none" align="flex-start" style={StyleSheet.absoluteFill}>
        {bars.map(({ part, from, to, amountText }) => (
          <ColumnLabel
            key={part}
            variant="badge"
            color="textPrimary"
            style={{ marginTop: getY(Math.max(from, to, 0)) }}
            onLayout={onLabelLayout}
          >
            {amountText}
          </ColumnLabel>
        ))}
      </Row>
      <Row gap="none">
        {bars.map(({ part, name }) => (
          <ColumnLabel key={part} onLayout={onLabelLayout}>
            {name}
          </ColumnLabel>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { paddingTop: spacing.xl } });
