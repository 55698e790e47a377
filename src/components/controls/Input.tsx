import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { getFirstLetterDirection } from '@/i18n';
import { borderWidth, radius, size, spacing, useTheme } from '@/theme';

import { useMaxFontScale } from '../primitives/fontScale';
import { Icon, type LucideIcon } from '../primitives/Icon';
import { Text, useTextStyle } from '../primitives/Text';

export type InputProps = Omit<TextInputProps, 'style'> & {
  label: string;
  icon?: LucideIcon;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box, such as an `IconButton`. */
  accessory?: ReactNode;
  hasError?: boolean;
  boxStyle?: ViewStyle;
  ref?: Ref<TextInput>;
};

export function useControlBoxStyle({ isFocused, hasError }: { isFocused?: boolean; hasError?: boolean }): ViewStyle[] {
  const { color, tone } = useTheme();
  const restingColor = hasError ? tone.danger.text : color.borderControl;
  const focusRing = `0 0 0 1px ${color.borderFocus}, 0 0 0 4px ${color.primarySubtle}`;
  return [
    styles.box,
    {
      backgroundColor: color.surface,
      borderColor: isFocused ? color.borderFocus : restingColor,
      boxShadow: isFocused ? focusRing : undefined,
    },
  ];
}

/** A text box. `label` is its accessible name; `FieldFrame` adds the visible label. */
export function Input({
  label,
  icon,
  prefix,
  suffix,
  accessory,
  hasError,
  boxStyle,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { color, isDark } = useTheme();
  const { direction } = useDeviceServices();
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts single-line text off centre on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('bodyLarge');
  const writingDirection = getFirstLetterDirection(props.value || props.placeholder || '');
  return (
    <View style={[useControlBoxStyle({ isFocused, hasError }), Boolean(accessory) && styles.withAccessory, boxStyle]}>
      {icon && <Icon icon={icon} />}
      {Boolean(prefix) && (
        <Text variant="bodyLarge" color="textSecondary">
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={useMaxFontScale('bodyLarge')}
        placeholderTextColor={color.textTertiary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textStyle,
          { color: color.textPrimary, textAlign: direction === 'rtl' ? 'right' : 'left', writingDirection },
          props.multiline && [styles.multiline, { lineHeight }],
        ]}
      />
      {Boolean(suffix) && (
        <Text variant="bodySmall" color="textSecondary">
          {suffix}
        </Text>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.input,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: borderWidth.default,
  },
  withAccessory: { paddingEnd: spacing.xxs },
  input: { flex: 1, alignSelf: 'stretch', minWidth: spacing.xxxl, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
