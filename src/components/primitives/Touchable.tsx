import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsFontScaleLimited } from './fontScale';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/**
 * The base of every control: a button role and a small scale-down while pressed. Where its text cannot grow to the
 * phone's size, a long press on iOS shows `aria-label` enlarged, as in the system's bars.
 */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const pressedStyle = { opacity: 0.8, transform: [{ scale: useReducedMotion() ? 1 : 0.98 }] };
  const label = props['aria-label'];
  return (
    <Pressable
      {...props}
      role={role}
      accessibilityShowsLargeContentViewer={useIsFontScaleLimited() && Boolean(label)}
      accessibilityLargeContentTitle={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
