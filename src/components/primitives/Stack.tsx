import { createContext, use } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { useIsLargeText } from './fontScale';

export type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  fill?: boolean;
};

/** The end column of a wrapping `SplitRow` can start a line, so it loses its end alignment and its width limits. */
const REFLOWED_END_STYLE: ViewStyle = { alignItems: 'flex-start', width: 'auto', maxWidth: '100%' };

/** Whether the nearest stack is a `SplitRow` that wraps. */
const IsReflowingContext = createContext(false);

/** Returns the style of a `fill` child. In a wrapping `SplitRow` it starts from its content's width instead of zero. */
export function useFillStyle(): Pick<ViewStyle, 'flex' | 'flexGrow' | 'flexShrink'> {
  return use(IsReflowingContext) ? { flexGrow: 1, flexShrink: 1 } : { flex: 1 };
}

export function Column({ gap = 'md', align, justify, fill, style, children, ...props }: StackProps) {
  const fillStyle = useFillStyle();
  const isReflowedEnd = use(IsReflowingContext) && align === 'flex-end';
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        fill && fillStyle,
        style,
        isReflowedEnd && REFLOWED_END_STYLE,
      ]}
    >
      <IsReflowingContext value={false}>{children}</IsReflowingContext>
    </View>
  );
}

type RowProps = StackProps & { wrap?: boolean };

export function Row({ align = 'center', wrap, style, ...props }: RowProps) {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />;
}

type SplitRowProps = RowProps & {
  /** Wraps at every text size. */
  isNarrow?: boolean;
};

/** A `Row` of texts or fields that, at large text sizes, move to the next line instead of squeezing each other. */
export function SplitRow({ isNarrow = false, wrap, children, style, ...props }: SplitRowProps) {
  const isReflowing = useIsLargeText() || isNarrow;
  return (
    <Row {...props} wrap={isReflowing || wrap} style={[{ rowGap: spacing.sm }, style]}>
      <IsReflowingContext value={isReflowing}>{children}</IsReflowingContext>
    </Row>
  );
}
