import { View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import type { ProfitPart } from '../chartLayout';

export function LegendSwatch({ part }: { part: ProfitPart }) {
  const backgroundColor = useTheme().chart[part];
  return <View style={{ width: spacing.md, height: spacing.md, borderRadius: spacing.xs, backgroundColor }} />;
}
