import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing, useTheme } from '@/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { type Toast, useOverlays } from './OverlayContext';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;

export function ToastMessage({ toast }: { toast: Toast }) {
  const theme = useTheme();
  const { hideToast } = useOverlays();
  const color = toast.isError ? 'danger' : 'textInverse';
  const backgroundColor = toast.isError ? theme.tone.danger.background : theme.color.surfaceInverse;

  useEffect(() => {
    const timer = setTimeout(hideToast, toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      role="alert"
      style={[
        styles.toast,
        { top: useSafeAreaInsets().top + spacing.sm, backgroundColor, boxShadow: theme.shadow.raised },
      ]}
    >
      <Icon icon={toast.isError ? CircleAlert : CircleCheck} color={color} />
      <Text variant="bodyStrong" color={color} fill>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.screenGutter,
    end: spacing.screenGutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});
