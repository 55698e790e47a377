import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { borderWidth, radius, size, spacing, useColor, useTheme } from '@/theme';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { Gradient } from '../primitives/Gradient';
import { Icon, type LucideIcon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { type ButtonVariant, getButtonAppearance } from './buttonAppearance';

export type ButtonProps = {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. A rejection shows a toast. */
  onPress: () => unknown;
  /** `primary` is the gradient. Use it once per screen. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSmall?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isSmall,
  isDisabled,
  isLoading,
  fill,
  accessibilityLabel,
}: ButtonProps) {
  const theme = useTheme();
  const [runAction, isRunning] = useAsyncAction(onPress);
  const isBusy = Boolean(isLoading) || isRunning;
  const { content, ...surface } = getButtonAppearance(theme, isDisabled ? 'neutral' : variant);
  const contentColor = useColor(content);
  const isNarrowWindow = useIsNarrowWindow();
  const isCompact = isSmall || variant === 'plain' || variant.startsWith('header');
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        isNarrowWindow && styles.narrow,
        variant === 'plain' && styles.plain,
        fill && styles.fill,
        surface,
        Boolean(surface.borderColor) && styles.bordered,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <View style={styles.gradient}>
          <Gradient name="buttonPrimary" />
        </View>
      )}
      {isBusy ? (
        <ActivityIndicator color={contentColor} />
      ) : (
        icon && <Icon icon={icon} color={content} size={isCompact ? 'inline' : 'default'} />
      )}
      <Text variant={isCompact || isNarrowWindow ? 'buttonSmall' : 'button'} color={content} isCentered>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={content} size="inline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.buttonSmall, paddingHorizontal: spacing.lg },
  narrow: { paddingHorizontal: spacing.md },
  plain: { minWidth: size.touchTargetMin, paddingHorizontal: spacing.xs },
  fill: { flexGrow: 1 },
  bordered: { borderWidth: borderWidth.emphasis },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.pill, overflow: 'hidden' },
});
