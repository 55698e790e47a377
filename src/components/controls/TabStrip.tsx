import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef } from 'react';
import { I18nManager, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { SelectionProps } from './selection';

/** Shows that more tabs lie beyond `edge`, even when a tab ends exactly there. */
function EdgeFade({ edge }: { edge: 'start' | 'end' }) {
  const { background } = useTheme().color;
  const rightEdge = useDeviceServices().direction === 'rtl' ? 'start' : 'end';
  const opaqueX = edge === rightEdge ? 1 : 0;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      start={{ x: 1 - opaqueX, y: 0 }}
      end={{ x: opaqueX, y: 0 }}
      style={[styles.fade, styles[edge]]}
    />
  );
}

export function TabStrip<Value extends string>(props: SelectionProps<Value>) {
  return (
    <View>
      <ScrollingTabs {...props} />
      <EdgeFade edge="start" />
      <EdgeFade edge="end" />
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
  fade: { position: 'absolute', top: 0, bottom: spacing.xs, pointerEvents: 'none' },
  start: { start: 0, width: spacing.screenGutter },
  end: { end: 0, width: size.touchTargetMin },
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
