import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { radius, size, spacing, useTheme } from '@/theme';

export function LocationButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().color.headerControl;
  return (
    <Touchable
      aria-label={t('inventory.location.choose', { name })}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon icon={MapPin} color="textOnHeader" size="inline" />
      <Text variant="label" color="textOnHeader">
        {name}
      </Text>
      <Icon icon={ChevronDown} color="textOnHeader" size="inline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.buttonSmall,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
