import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const SCALE_MAX_PERCENT = 50;

/** The coloured bands of the gauge and the bar. The server rates each figure with the same limits. */
export const FOOD_COST_BANDS = [
  { startPercent: 0, endPercent: 30, color: 'gaugeSuccess' },
  { startPercent: 30, endPercent: 35, color: 'gaugeWarning' },
  { startPercent: 35, endPercent: SCALE_MAX_PERCENT, color: 'gaugeDanger' },
] as const;

export const foodCostAppearances = {
  on_target: { tone: 'success', icon: CircleCheck },
  warning: { tone: 'warning', icon: CircleAlert },
  high: { tone: 'danger', icon: TriangleAlert },
} as const;

/** Returns the position of `percent` on the scale, from 0 to 1. */
export function getScaleRatio(percent: string | number): number {
  return Math.min(Number(percent) / SCALE_MAX_PERCENT, 1);
}
