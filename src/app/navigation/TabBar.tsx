import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FontScaleLimit, Icon, Text, Touchable } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { radius, size, spacing, useTheme } from '@/theme';

import type { TabParamList } from './routeTypes';

const TAB_ICONS = {
  Requests: Inbox,
  Events: CalendarDays,
  Kitchen: ChefHat,
  Library: BookOpen,
  More: LayoutGrid,
  Today: ListChecks,
  Shifts: CalendarClock,
  NewRequest: CirclePlus,
  Profile: CircleUserRound,
};

type TabButtonProps = { name: keyof TabParamList; badgeCount: number; isSelected: boolean; onPress: () => void };

function TabButton({ name, badgeCount, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { color } = useTheme();
  const contentColor = isSelected ? 'textLink' : 'textSecondary';
  const badgeText = badgeCount > 0 && formatNumber(badgeCount);
  return (
    <Touchable
      role="tab"
      aria-label={joinDetails(t(`tabs.${name}`), badgeText)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: color.primarySubtle }]}
    >
      <View>
        <Icon icon={TAB_ICONS[name]} color={contentColor} size="tab" />
        {badgeText && (
          <View style={[styles.badge, { backgroundColor: color.accent }]}>
            <Text variant="badge" color="textOnAccent" allowFontScaling={false}>
              {badgeText}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tabLabel" color={contentColor} numberOfLines={1} adjustsFontSizeToFit>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

/** Floats over the screen, which reads the reported height to pad its content. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { color, shadow, cardBorderWidth } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const bottom = Math.max(insets.bottom, size.tabBarInset);
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height + bottom)}
      style={[
        styles.bar,
        {
          bottom,
          backgroundColor: color.surfaceRaised,
          boxShadow: shadow.raised,
          borderColor: color.border,
          borderWidth: cardBorderWidth,
        },
      ]}
    >
      <FontScaleLimit area="fixedWidth">
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: size.tabBarInset,
    end: size.tabBarInset,
    flexDirection: 'row',
    minHeight: size.tabBar,
    padding: 6,
    borderRadius: radius.pill,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.pill,
  },
  badge: {
    position: 'absolute',
    top: -6,
    end: -16,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1.5,
    borderRadius: radius.pill,
  },
});
