import { StyleSheet } from 'react-native';

import { Card, Column, Row, Skeleton } from '@/components';
import { radius, size, spacing, useTheme } from '@/theme';

import { COLUMN_GAP } from '../boardGeometry';

const NAME_WIDTHS = ['90%', '70%', '80%', '60%'] as const;

function ColumnSkeleton() {
  return (
    <Column gap="sm" fill style={[styles.column, { backgroundColor: useTheme().color.surfaceSunken }]}>
      {NAME_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <Skeleton width={width} height={14} />
          <Skeleton width="55%" />
          <Skeleton width="40%" height={18} />
        </Card>
      ))}
    </Column>
  );
}

export function BoardSkeleton() {
  return (
    <>
      <Skeleton height={size.input} />
      <Row style={{ gap: COLUMN_GAP }}>
        <ColumnSkeleton />
        <ColumnSkeleton />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  column: { padding: spacing.sm, paddingTop: size.input + spacing.md, borderRadius: radius.card },
  card: { padding: spacing.md, borderRadius: radius.control },
});
