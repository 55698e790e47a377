import {
  I18nManager,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { detectDirection, markDirection, SYSTEM_FONT_LANGUAGES, useLocale } from '@/i18n';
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

export function useTextStyle(variant: TextVariant): TextStyle {
  const { language } = useLocale();
  const { fontWeight, letterSpacing, ...metrics } = typeScale[variant];
  const font = SYSTEM_FONT_LANGUAGES.includes(language)
    ? { fontWeight }
    : { fontFamily: `Figtree${fontWeight}`, letterSpacing };
  return { ...metrics, ...font };
}

/** A string keeps its own writing direction, such as an English note in the Arabic interface, and aligns to the start. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isNumeric,
  fill,
  style,
  children,
  ...props
}: TextProps) {
  const fillStyle = useFillStyle();
  const { direction } = useDeviceServices();
  const isString = typeof children === 'string';
  const writingDirection = isString ? detectDirection(children, direction) : direction;
  // React Native mirrors `left` when `I18nManager.isRTL` is set.
  const textAlign = direction === 'rtl' && !I18nManager.isRTL ? 'right' : 'left';
  return (
    <NativeText
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      {...props}
      style={[
        useTextStyle(variant),
        { color: useColor(color), flexShrink: 1, textAlign, writingDirection },
        isCentered && { textAlign: 'center' },
        isNumeric && { fontVariant: ['tabular-nums'] },
        fill && fillStyle,
        style,
      ]}
    >
      {/* Android ignores `writingDirection`. */}
      {isString && Platform.OS === 'android' ? markDirection(children, writingDirection) : children}
    </NativeText>
  );
}
