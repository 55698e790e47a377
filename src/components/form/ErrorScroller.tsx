import { createContext, type ReactNode, type RefObject, use, useCallback, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { size } from '@/theme';

import { Text } from '../primitives/Text';

/** The height of the label and the tallest input above an error message. */
const FIELD_HEIGHT = size.input * 3;
/** Collects the asynchronous measurements of one submission's errors. */
const MEASUREMENT_DELAY_MS = 50;

const ReportErrorContext = createContext<(errorView: View | null) => void>(() => {});

type ErrorScrollerProps = { scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>; children: ReactNode };

/** The content of the scroll view `scrollRef`. When `ErrorMessage` elements mount in it, it scrolls to the first. */
export function ErrorScroller({ scrollRef, children }: ErrorScrollerProps) {
  const originRef = useRef<View>(null);
  const offsetsRef = useRef<number[]>([]);
  const scrollToFirstError = useDebouncedCallback(() => {
    const firstOffset = Math.min(...offsetsRef.current.splice(0));
    scrollRef.current?.scrollTo({ y: Math.max(firstOffset - FIELD_HEIGHT, 0) });
  }, MEASUREMENT_DELAY_MS);

  const reportError = useCallback(
    (errorView: View | null) =>
      originRef.current?.measureInWindow((_originX, originY) =>
        errorView?.measureInWindow((_errorX, errorY) => {
          offsetsRef.current.push(errorY - originY);
          scrollToFirstError();
        }),
      ),
    [scrollToFirstError],
  );

  return (
    <ReportErrorContext value={reportError}>
      <View ref={originRef} collapsable={false} style={{ position: 'absolute', top: 0 }} />
      {children}
    </ReportErrorContext>
  );
}

export function ErrorMessage({ message }: { message: string }) {
  const viewRef = useRef<View>(null);
  const reportError = use(ReportErrorContext);
  useEffect(() => {
    reportError(viewRef.current);
  }, [reportError]);

  return (
    <View ref={viewRef} collapsable={false}>
      <Text variant="label" color="danger" role="alert">
        {message}
      </Text>
    </View>
  );
}
