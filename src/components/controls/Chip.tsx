import { StyleSheet } from 'react-native';

import { useLocale } from '@/i18n';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { Option } from './selection';

type ChipProps = Pick<Option<unknown>, 'label' | 'icon' | 'count'> & {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, icon, count, isSelected, onPress, role = 'radio' }: ChipProps) {
  const { color } = useTheme();
  const { formatNumber } = useLocale();
  const contentColor = isSelected ? 'textOnSelected' : 'textSecondary';
  const surface = isSelected
    ? { backgroundColor: color.selected, borderColor: color.selected }
    : { backgroundColor: color.surface, borderColor: color.border };
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={[styles.chip, surface]}>
      {icon && <Icon icon={icon} color={contentColor} size="inline" />}
      <Text variant="bodyStrong" color={contentColor}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="buttonSmall" color={contentColor} isNumeric>
          {formatNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: size.chip,
    maxWidth: '100%',
    minHeight: size.chip,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: borderWidth.default,
  },
});
