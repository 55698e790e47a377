import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef } from 'react';
import { I18nManager, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { SelectionProps } from './Chip';

const FADE_WIDTH = 44;

/** Shows that more tabs follow, even when the last visible one ends exactly at the edge. */
function EndFade() {
  const { background } = useTheme().color;
  const endX = useDeviceServices().direction === 'rtl' ? 0 : 1;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      start={{ x: 1 - endX, y: 0 }}
      end={{ x: endX, y: 0 }}
      style={styles.fade}
    />
  );
}

export function TabStrip<Value extends string>(props: SelectionProps<Value>) {
  return (
    <View>
      <ScrollingTabs {...props} />
      <EndFade />
    </View>
  );
}

/** Underlined tabs that scroll to keep the selected one centred. An option's icon is drawn as a warning. */
function ScrollingTabs<Value extends string>({ options, value, onChange }: SelectionProps<Value>) {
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
  fade: { position: 'absolute', top: 0, bottom: spacing.xs, end: 0, width: FADE_WIDTH, pointerEvents: 'none' },
  content: { paddingStart: spacing.sm, paddingEnd: spacing.xxxl, paddingTop: spacing.xs },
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
