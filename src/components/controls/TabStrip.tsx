import { useEffect, useRef } from 'react';
import { I18nManager, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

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
  const scrollOffsetRef = useRef<number>(null);
  const indicatorRef = useRef<View>(null);

  function centerSelectedTab(): void {
    indicatorRef.current?.measureInWindow((x, _y, width) => {
      if (scrollOffsetRef.current !== null) {
        scrollRef.current?.scrollTo({ x: scrollOffsetRef.current + x + (width - windowWidth) / 2 });
      }
    });
  }

  useEffect(centerSelectedTab, [value, windowWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.x;
      }}
      onContentSizeChange={(contentWidth) => {
        // A right-to-left scroll view starts at its largest offset, without a scroll event.
        scrollOffsetRef.current ??= I18nManager.isRTL ? contentWidth - windowWidth : 0;
        centerSelectedTab();
      }}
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
            style={styles.tab}
          >
            <Text variant="title" color={isSelected ? 'textLink' : 'textSecondary'}>
              {option.label}
            </Text>
            {option.icon && <Icon icon={option.icon} color="danger" size="inline" />}
            {isSelected && (
              <View ref={indicatorRef} style={[styles.indicator, { backgroundColor: color.borderFocus }]} />
            )}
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
