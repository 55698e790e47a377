import { createContext, type ReactNode, use, useEffect, useId, useState } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../primitives/fontScale';
import { SplitRow } from '../primitives/Stack';

type LabelHeights = Record<string, number>;
type LabelHeightsState = [LabelHeights, (update: (heights: LabelHeights) => LabelHeights) => void];

const LabelHeightsContext = createContext<LabelHeightsState>([{}, () => {}]);

/** Puts fields with `fill` side by side. Their inputs stay level when a label wraps, and stack at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <LabelHeightsContext value={useState<LabelHeights>({})}>
      <SplitRow align="flex-start">{children}</SplitRow>
    </LabelHeightsContext>
  );
}

/** Takes the height of the tallest label in the enclosing `FieldRow`, which flexbox cannot share across columns. */
export function AlignedLabel({ children }: { children: ReactNode }) {
  const labelId = useId();
  const [heights, updateHeights] = use(LabelHeightsContext);
  const [height, setHeight] = useState(0);
  const minHeight = useIsLargeText() ? 0 : Math.max(0, ...Object.values(heights));

  useEffect(() => {
    updateHeights((others) => ({ ...others, [labelId]: height }));
    return () => updateHeights((others) => ({ ...others, [labelId]: 0 }));
  }, [height, labelId, updateHeights]);

  return (
    <View style={{ minHeight, justifyContent: 'flex-end' }}>
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
    </View>
  );
}
