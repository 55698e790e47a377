import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';

import { spacing } from '@/theme';

type SheetScrollViewProps = { scrollRef: RefObject<ScrollView | null>; isTopmost: boolean; children: ReactNode };

/** The keyboard shrinks a tall sheet, and iOS does not scroll the focused field back into view by itself. */
export function SheetScrollView({ scrollRef, isTopmost, children }: SheetScrollViewProps) {
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    function revealFocusedInput(): void {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
        scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
          const hiddenHeight = inputY + inputHeight + spacing.md - (viewportY + viewportHeight);
          if (hiddenHeight > 0) {
            scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + hiddenHeight });
          }
        });
      });
    }
    const subscription = isTopmost ? Keyboard.addListener('keyboardDidShow', revealFocusedInput) : null;
    return () => subscription?.remove();
  }, [isTopmost, scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screenGutter, paddingVertical: spacing.sm },
});
