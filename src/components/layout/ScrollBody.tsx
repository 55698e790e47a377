import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use, useRef } from 'react';
import { RefreshControl, type RefreshControlProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing, useTheme } from '@/theme';

import { ErrorScroller } from '../form/ErrorScroller';
import { useAsyncAction } from '../hooks/useAsyncAction';

/** Keeps the focused field above a `StickyBar`, which rises with the keyboard. */
const FOCUSED_FIELD_OFFSET = size.button * 2 + spacing.xxl;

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

export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const { primary } = useTheme().color;
  const [refresh, isRefreshing] = useAsyncAction(() => onRefresh?.());
  return (
    onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={primary} colors={[primary]} />
  );
}

export function ScrollBody({ children, onRefresh }: { children: ReactNode; onRefresh?: () => unknown }) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useContentPadding(), { flexGrow: 1, gap: spacing.cardGap }]}
    >
      <ErrorScroller scrollRef={scrollRef}>{children}</ErrorScroller>
    </KeyboardAwareScrollView>
  );
}
