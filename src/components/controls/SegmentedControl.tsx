import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, useTheme } from '@/theme';

import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { SelectionProps } from './selection';

/** Switches between the sections of a screen, inside its gradient `Header`. */
export function SegmentedControl<Value>({ options, value, onChange }: SelectionProps<Value>) {
  const { color } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: color.headerControl }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: color.headerButton }]}
          >
            <Text variant="buttonSmall" color={isSelected ? 'textOnHeaderButton' : 'textOnHeader'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xxs, borderRadius: radius.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: size.touchTargetMin,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
