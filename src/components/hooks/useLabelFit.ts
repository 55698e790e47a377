import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme';

/** Measures whether every `ColumnLabel` of a row fits its column. Pass each handler as an `onLayout`. */
export function useLabelFit(columnCount: number) {
  const [rowWidth, setRowWidth] = useState(0);
  const [maxLabelWidth, setMaxLabelWidth] = useState(0);
  return {
    hasOverflow: rowWidth > 0 && maxLabelWidth + spacing.xxs > rowWidth / columnCount,
    onRowLayout: ({ nativeEvent }: LayoutChangeEvent) => setRowWidth(nativeEvent.layout.width),
    onLabelLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setMaxLabelWidth((width) => Math.max(width, nativeEvent.layout.width)),
  };
}
