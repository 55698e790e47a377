import { createContext, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { type TextVariant, typeScale } from '@/theme';

/** Headings grow less than body text, as they do in the text styles of both platforms. */
const MAX_FONT_SIZE = 36;
export const MAX_BAR_FONT_SCALE = 1.3;
/** The window width, divided by the font scale, below which two columns of text no longer fit. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

export const MaxFontScaleContext = createContext(Infinity);

/** Limits the text size in a header, bar or drawing that has no room to grow. */
export function BarFontScaleLimit({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(use(MaxFontScaleContext), MAX_FONT_SIZE / typeScale[variant].fontSize);
}

/** Whether the phone's text size is so large that content side by side must be stacked. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, use(MaxFontScaleContext)) < MIN_SIDE_BY_SIDE_WIDTH;
}
