import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role and a small scale-down while pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const pressedStyle = { opacity: 0.8, transform: [{ scale: useReducedMotion() ? 1 : 0.98 }] };
  return <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}
