import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { Column, Row } from '@/components';
import { spacing } from '@/theme';

import { createVerticalScale, type LabelledBar } from '../chartLayout';
import { BarPlot } from './BarPlot';
import { ChartLabel } from './ChartLabel';

const PLOT_HEIGHT = 148;

type WaterfallColumnsProps = { bars: LabelledBar[]; onLabelLayout: (event: LayoutChangeEvent) => void };

export function WaterfallColumns({ bars, onLabelLayout }: WaterfallColumnsProps) {
  const getY = createVerticalScale(bars, PLOT_HEIGHT);
  return (
    <Column gap="sm" style={styles.columns}>
      <BarPlot bars={bars} columnCount={bars.length} height={PLOT_HEIGHT} hasConnectors />
      <Row gap="none" align="flex-start" style={StyleSheet.absoluteFill}>
        {bars.map(({ part, from, to, amountText }) => (
          <ChartLabel
            key={part}
            variant="badge"
            color="textPrimary"
            style={{ marginTop: getY(Math.max(from, to)) }}
            onLayout={onLabelLayout}
          >
            {amountText}
          </ChartLabel>
        ))}
      </Row>
      <Row gap="none">
        {bars.map(({ part, name }) => (
          <ChartLabel key={part} onLayout={onLabelLayout}>
            {name}
          </ChartLabel>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { paddingTop: spacing.xl } });
