import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';

import { borderWidth, spacing, useTheme } from '@/theme';

type SheetScrollViewProps = { scrollRef: RefObject<ScrollView | null>; isTopmost: boolean; children: ReactNode };

/** The keyboard shrinks a tall sheet, and iOS does not scroll the focused field back into view by itself. */
export function SheetScrollView({ scrollRef, isTopmost, children }: SheetScrollViewProps) {
  const { color } = useTheme();
  const scrollOffsetRef = useRef(0);
  const [frameHeight, setFrameHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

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
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.frame, { borderColor: contentHeight > frameHeight ? color.border : color.surface }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomWidth: borderWidth.default },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenGutter, paddingVertical: spacing.sm },
});
