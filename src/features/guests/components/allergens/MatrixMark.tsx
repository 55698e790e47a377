import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { borderWidth, radius, spacing, useTheme } from '@/theme';

export type MarkKind = 'contains' | 'atRisk' | 'notListed' | 'notVerified';

const NOT_VERIFIED_SYMBOL = '?';

export function MatrixMark({ kind }: { kind: MarkKind }) {
  const { color, tone } = useTheme();
  switch (kind) {
    case 'contains':
      return <View style={[styles.dot, { backgroundColor: color.textPrimary }]} />;
    case 'atRisk':
      return (
        <View style={[styles.tile, { backgroundColor: tone.danger.text }]}>
          <Icon icon={TriangleAlert} color="surface" size="badge" />
        </View>
      );
    case 'notListed':
      return <View style={[styles.dash, { backgroundColor: color.borderControl }]} />;
    case 'notVerified':
      return (
        <Text variant="badge" color="warning" aria-hidden>
          {NOT_VERIFIED_SYMBOL}
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  dash: { width: 7, height: borderWidth.default },
  tile: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small / 2,
  },
});
