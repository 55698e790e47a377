import { type ReactNode, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { size, spacing } from '@/theme';

import { ErrorScroller } from '../form/ErrorScroller';
import { MAX_FONT_SCALES } from '../primitives/fontScale';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the focused field above a `StickyBar`, which rises with the keyboard. */
const FOCUSED_FIELD_OFFSET = size.button * 2 + spacing.xxl;

export function ScrollBody({ children, onRefresh }: { children: ReactNode; onRefresh?: () => unknown }) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const barFontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALES.actionBar);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={FOCUSED_FIELD_OFFSET * barFontScale}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useContentPadding(), { flexGrow: 1, gap: spacing.cardGap }]}
    >
      <ErrorScroller scrollRef={scrollRef}>{children}</ErrorScroller>
    </KeyboardAwareScrollView>
  );
}
