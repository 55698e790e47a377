import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** Returns the screen gutters, with space at the bottom for the floating tab bar or the home indicator. */
export function useContentPadding(): ViewStyle {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = useSafeAreaInsets().bottom;
  return {
    paddingHorizontal: spacing.screenGutter,
    paddingTop: spacing.md,
    paddingBottom: (tabBarHeight ?? bottomInset) + spacing.xl,
  };
}
