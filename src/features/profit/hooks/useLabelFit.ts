import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { spacing } from '@/theme';

/** Measures whether every label of a chart fits its column. Pass each handler as an `onLayout`. */
export function useLabelFit(columnCount: number) {
  const [chartWidth, setChartWidth] = useState(0);
  const [maxLabelWidth, setMaxLabelWidth] = useState(0);
  return {
    hasOverflow: chartWidth > 0 && maxLabelWidth + spacing.xxs > chartWidth / columnCount,
    onChartLayout: ({ nativeEvent }: LayoutChangeEvent) => setChartWidth(nativeEvent.layout.width),
    onLabelLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setMaxLabelWidth((width) => Math.max(width, nativeEvent.layout.width)),
  };
}
