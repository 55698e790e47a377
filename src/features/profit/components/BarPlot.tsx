import Svg, { Line, Rect } from 'react-native-svg';

import { useDeviceServices } from '@/device/DeviceServices';
import { borderWidth, useTheme } from '@/theme';

import { type Bar, createVerticalScale } from '../chartLayout';

/** The fraction of a column that is empty on each side of its bar. */
const BAR_INSET = 0.12;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 2;

type BarPlotProps = {
  bars: Bar[];
  columnCount: number;
  height: number;
  hasConnectors?: boolean;
  gridValues?: number[];
};

/** Draws bars in equal columns, which run in the reading direction. */
export function BarPlot({ bars, columnCount, height, hasConnectors, gridValues = [] }: BarPlotProps) {
  const { chart, color } = useTheme();
  const isMirrored = useDeviceServices().direction === 'rtl';
  const getY = createVerticalScale(bars, height);
  const toPercent = (columns: number) => `${(columns / columnCount) * 100}%`;
  const getX = (columns: number) => toPercent(isMirrored ? columnCount - columns : columns);
  return (
    <Svg width="100%" height={height + MIN_BAR_HEIGHT}>
      {[0, ...gridValues].map((value, index) => (
        <Rect key={index} y={getY(value)} width="100%" height={borderWidth.default} fill={color.border} />
      ))}
      {hasConnectors &&
        bars
          .slice(0, -1)
          .map(({ columnIndex, to }) => (
            <Line
              key={columnIndex}
              x1={getX(columnIndex + 0.5)}
              x2={getX(columnIndex + 1.5)}
              y1={getY(to)}
              y2={getY(to)}
              stroke={color.borderControl}
              strokeDasharray="2 2"
            />
          ))}
      {bars.map(({ part, columnIndex, from, to }) => {
        const barHeight = Math.max(Math.abs(getY(from) - getY(to)), MIN_BAR_HEIGHT);
        return (
          <Rect
            key={`${columnIndex}/${part}`}
            x={getX(columnIndex + (isMirrored ? 1 - BAR_INSET : BAR_INSET))}
            y={getY(Math.max(from, to))}
            width={toPercent(1 - 2 * BAR_INSET)}
            height={barHeight}
            rx={Math.min(BAR_RADIUS, barHeight / 2)}
            fill={chart[part]}
          />
        );
      })}
    </Svg>
  );
}
