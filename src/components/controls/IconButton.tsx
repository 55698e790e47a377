import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, size, useColor, useTheme } from '@/theme';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { Icon, type LucideIcon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { type ButtonVariant, getButtonAppearance } from './buttonAppearance';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant, isDisabled }: IconButtonProps) {
  const theme = useTheme();
  const [runAction, isRunning] = useAsyncAction(onPress);
  const { content, ...surface } = variant ? getButtonAppearance(theme, variant) : { content: 'textSecondary' as const };
  const contentColor = useColor(content);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={isDisabled || isRunning}
      onPress={runAction}
      style={[styles.button, surface]}
    >
      {isRunning ? (
        <ActivityIndicator color={contentColor} />
      ) : (
        <Icon icon={icon} color={isDisabled ? 'borderControl' : content} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTargetMin,
    height: size.touchTargetMin,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
