import { Text, type TextProps } from '@/components';

const MAX_FONT_SCALE = 1.2;

/** One column's label. It shrinks to fit, because the rows below each chart repeat it at full size. */
export function ChartLabel(props: TextProps) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      isCentered
      fill
      {...props}
    />
  );
}
