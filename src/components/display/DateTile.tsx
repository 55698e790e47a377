import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n';
import { radius, spacing, useTheme } from '@/theme';

import { Text } from '../primitives/Text';

/** `value` is an ISO date or instant. */
export function DateTile({ value }: { value: string }) {
  const { formatDate, formatNumber, toLocalDate } = useLocale();
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().color.primarySubtle }]}>
      <Text variant="caption" color="textLink">
        {formatDate(value, 'weekday')}
      </Text>
      <Text variant="heading2">{formatNumber(toLocalDate(value).slice(-2))}</Text>
      <Text variant="caption" color="textLink">
        {formatDate(value, 'month')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.control,
  },
});
