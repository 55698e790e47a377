import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { type Theme, useTheme } from '@/theme';

/** Fills its parent, which clips it. */
export function Gradient({ name }: { name: keyof Theme['gradient'] }) {
  const { colors, locations, angle } = useTheme().gradient[name];
  const radians = ((useDeviceServices().direction === 'rtl' ? 360 - angle : angle) * Math.PI) / 180;
  // As in CSS, the gradient line is long enough for its ends to colour two opposite corners.
  const halfLength = (Math.abs(Math.sin(radians)) + Math.abs(Math.cos(radians))) / 2;
  const offset = { x: Math.sin(radians) * halfLength, y: -Math.cos(radians) * halfLength };
  return (
    <LinearGradient
      colors={colors as [string, string]}
      locations={locations as [number, number]}
      start={{ x: 0.5 - offset.x, y: 0.5 - offset.y }}
      end={{ x: 0.5 + offset.x, y: 0.5 + offset.y }}
      style={StyleSheet.absoluteFill}
    />
  );
}
