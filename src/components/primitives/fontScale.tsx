import { createContext, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { type TextVariant, typeScale } from '@/theme';

/** Headings grow less than body text, as they do in the text styles of both platforms. */
const MAX_FONT_SIZE = 36;
/** The window width, divided by the font scale, below which two columns of text no longer fit. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

export const MAX_FONT_SCALES = {
  /** Actions and messages reach the 200% that WCAG asks for. */
  actionBar: 2,
  /** Navigation leaves most of the screen to the content. */
  header: 1.5,
  /** The tab bar and drawings, whose labels cannot wrap. */
  fixedWidth: 1.3,
};

export const MaxFontScaleContext = createContext(Infinity);

/** Limits the text size in an `area` that does not scroll. */
export function FontScaleLimit({ area, children }: { area: keyof typeof MAX_FONT_SCALES; children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_FONT_SCALES[area]}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(variant: TextVariant): number {
  return Math.min(use(MaxFontScaleContext), MAX_FONT_SIZE / typeScale[variant].fontSize);
}

/** Whether the enclosing `FontScaleLimit` keeps text smaller than the phone's setting. */
export function useIsFontScaleLimited(): boolean {
  return useWindowDimensions().fontScale > use(MaxFontScaleContext);
}

/** Whether the phone's text size is so large that content side by side must be stacked. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, use(MaxFontScaleContext)) < MIN_SIDE_BY_SIDE_WIDTH;
}
