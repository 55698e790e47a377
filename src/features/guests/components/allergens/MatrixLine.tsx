import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MatrixColumn } from '@/api';
import { Column, Row } from '@/components';
import { radius, spacing, useTheme } from '@/theme';

/** Below this width, in points at 100% text size, a dish name has no room beside nine cells. */
const MIN_SIDE_BY_SIDE_WIDTH = 355;

type MatrixLineProps = {
  columns: MatrixColumn[];
  renderCell: (column: MatrixColumn) => ReactNode;
  /** The text alternative of the whole line. */
  description: string;
  children: ReactNode;
};

function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

/** A line's title beside its cells or, in a narrow window, above them. */
export function MatrixLine({ columns, renderCell, description, children }: MatrixLineProps) {
  const isStacked = useIsStacked();
  const backgroundColor = useTheme().tone.danger.background;
  return (
    <View accessible role="img" aria-label={description} style={isStacked ? styles.stackedLine : styles.line}>
      <View style={isStacked ? styles.stackedTitle : styles.title}>{children}</View>
      <Row gap="none" align="stretch" style={!isStacked && styles.cells}>
        {columns.map((column) => (
          <Column
            key={column.allergen}
            gap="xs"
            align="center"
            justify="center"
            fill
            style={isStacked && [styles.stackedCell, column.guestCount > 0 && { backgroundColor }]}
          >
            {renderCell(column)}
          </Column>
        ))}
      </Row>
    </View>
  );
}

/** Tints each column with a guest at risk, behind all the lines. Stacked lines tint their own cells instead. */
export function MatrixHighlights({ columns }: { columns: MatrixColumn[] }) {
  const backgroundColor = useTheme().tone.danger.background;
  if (useIsStacked()) {
    return null;
  }
  return (
    <Row gap="none" align="stretch" style={[styles.cells, styles.highlights]}>
      {columns.map(({ allergen, guestCount }) => (
        <View key={allergen} style={[styles.highlight, guestCount > 0 && { backgroundColor }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingVertical: spacing.xs },
  title: { flex: 1, justifyContent: 'center' },
  cells: { width: '68%' },
  highlights: { position: 'absolute', top: 0, bottom: 0, end: 0 },
  highlight: { flex: 1, borderRadius: radius.small },
  stackedLine: { gap: spacing.xs, paddingVertical: spacing.sm },
  stackedTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stackedCell: { minHeight: spacing.xxl, paddingVertical: spacing.xs, borderRadius: spacing.sm },
});
