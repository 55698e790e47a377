import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { MatrixColumn } from '@/api';
import { Column, Row } from '@/components';
import { spacing } from '@/theme';

/** Below this width, in points at 100% text size, a dish name has no room beside nine cells. */
const MIN_SIDE_BY_SIDE_WIDTH = 355;

type MatrixLineProps = {
  columns: MatrixColumn[];
  renderCell: (column: MatrixColumn) => ReactNode;
  /** The text alternative of the whole line. */
  description?: string;
  style?: ViewStyle;
  children?: ReactNode;
};

export function MatrixLine({ columns, renderCell, description, style, children }: MatrixLineProps) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const accessibilityProps = description ? ({ accessible: true, role: 'img', 'aria-label': description } as const) : {};
  return (
    <View {...accessibilityProps} style={[styles.line, { flexDirection: isStacked ? 'column' : 'row' }, style]}>
      <Column gap="none" justify="center" fill={!isStacked}>
        {children}
      </Column>
      <Row gap="none" align="stretch" style={isStacked ? styles.fullWidthCells : styles.cells}>
        {columns.map((column) => (
          <Column key={column.allergen} gap="xs" align="center" justify="center" fill>
            {renderCell(column)}
          </Column>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.xs },
  cells: { width: '68%' },
  fullWidthCells: { flexGrow: 1, minHeight: spacing.xxl },
});
