import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { SelectionProps } from './Chip';

/** Underlined tabs that scroll to keep the selected one centred. An option's icon is drawn as a warning. */
export function TabStrip<Value extends string>({ options, value, onChange }: SelectionProps<Value>) {
  const { color } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);
  const [tabLayouts, setTabLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = tabLayouts[value];

  useEffect(() => {
    if (selectedLayout) {
      scrollRef.current?.scrollTo({ x: selectedLayout.x + (selectedLayout.width - windowWidth) / 2 });
    }
  }, [selectedLayout, windowWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { borderColor: color.border }]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabLayouts((layouts) => ({ ...layouts, [option.value]: layout }))
            }
            style={styles.tab}
          >
            <Text variant="title" color={isSelected ? 'textLink' : 'textSecondary'}>
              {option.label}
            </Text>
            {option.icon && <Icon icon={option.icon} color="danger" size="inline" />}
            {isSelected && <View style={[styles.indicator, { backgroundColor: color.borderFocus }]} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: borderWidth.default },
  content: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.tabStrip,
    paddingHorizontal: spacing.md,
  },
  indicator: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: 0,
    height: 3,
    borderRadius: radius.pill,
  },
});
