import { Platform, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { SYSTEM_FONT_LANGUAGES, useLocale } from '@/i18n';
import { type ColorName, type TextVariant, typeScale, useColor } from '@/theme';

import { useMaxFontScale } from './fontScale';
import { useFillStyle } from './Stack';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Tabular figures, for amounts and columns. */
  isNumeric?: boolean;
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
};

/** By default iOS aligns text by the phone's language, not the app's. It mirrors `left` in a right-to-left layout. */
const START_ALIGNMENT = Platform.OS === 'ios' ? 'left' : undefined;

export function useTextStyle(variant: TextVariant): TextStyle {
  const { language } = useLocale();
  const { direction } = useDeviceServices();
  const { fontWeight, letterSpacing, ...metrics } = typeScale[variant];
  const font = SYSTEM_FONT_LANGUAGES.includes(language)
    ? { fontWeight }
    : { fontFamily: `Figtree${fontWeight}`, letterSpacing };
  return { ...metrics, ...font, writingDirection: direction };
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isNumeric,
  fill,
  style,
  ...props
}: TextProps) {
  const fillStyle = useFillStyle();
  return (
    <NativeText
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      {...props}
      style={[
        useTextStyle(variant),
        { color: useColor(color), flexShrink: 1, textAlign: START_ALIGNMENT },
        isCentered && { textAlign: 'center' },
        isNumeric && { fontVariant: ['tabular-nums'] },
        fill && fillStyle,
        style,
      ]}
    />
  );
}
