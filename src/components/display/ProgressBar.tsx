import { View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

/** `ratio` runs from 0 to 1. */
export function ProgressBar({ ratio, label, height = spacing.sm }: { ratio: number; label: string; height?: number }) {
  const { color } = useTheme();
  const percent = Math.round(Math.min(Math.max(ratio || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height, borderRadius: radius.pill, backgroundColor: color.surfaceSunken }}
    >
      <View style={{ width: `${percent}%`, height, borderRadius: radius.pill, backgroundColor: color.borderFocus }} />
    </View>
  );
}
