import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, useTheme } from '@/theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type SkeletonProps = { width?: DimensionValue; height?: number; isOnHeader?: boolean };

export function Skeleton({ width = '100%', height = 12, isOnHeader }: SkeletonProps) {
  const { color } = useTheme();
  const backgroundColor = isOnHeader ? color.headerSkeleton : color.skeleton;
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius.control, backgroundColor }, !useReducedMotion() && PULSE_ANIMATION]}
    />
  );
}
