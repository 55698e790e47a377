import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Column, Row, Text } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { useLocale } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { FOOD_COST_BANDS, getScaleRatio, SCALE_MAX_PERCENT } from '../foodCost';

const RADIUS = 62;
const STROKE_WIDTH = 10;
const CENTER = RADIUS + STROKE_WIDTH;
const BAND_GAP_PERCENT = 0.25;
const NO_VALUE = '–';

function getPoint(percent: string | number): { cx: number; cy: number } {
  const angle = getScaleRatio(percent) * Math.PI;
  return { cx: CENTER - RADIUS * Math.cos(angle), cy: CENTER - RADIUS * Math.sin(angle) };
}

function buildArcPath(startPercent: number, endPercent: number): string {
  const start = getPoint(startPercent + BAND_GAP_PERCENT);
  const end = getPoint(endPercent - BAND_GAP_PERCENT);
  return `M ${start.cx} ${start.cy} A ${RADIUS} ${RADIUS} 0 0 1 ${end.cx} ${end.cy}`;
}

export function FoodCostGauge({ percent, isLowerBound }: { percent?: string; isLowerBound: boolean }) {
  const { t } = useTranslation();
  const { chart, color } = useTheme();
  const { formatPercent } = useLocale();
  const isMirrored = useDeviceServices().direction === 'rtl';
  return (
    <Column gap="xs" style={styles.gauge}>
      <View aria-hidden style={[styles.arc, isMirrored && styles.mirrored]}>
        <Svg width={CENTER * 2} height={CENTER + STROKE_WIDTH}>
          {FOOD_COST_BANDS.map((band) => (
            <Path
              key={band.color}
              d={buildArcPath(band.startPercent, band.endPercent)}
              fill="none"
              stroke={chart[band.color]}
              strokeWidth={STROKE_WIDTH}
            />
          ))}
          <Circle {...getPoint(0)} r={STROKE_WIDTH / 2} fill={chart.gaugeSuccess} />
          <Circle {...getPoint(SCALE_MAX_PERCENT)} r={STROKE_WIDTH / 2} fill={chart.gaugeDanger} />
          {percent !== undefined && (
            <Circle {...getPoint(percent)} r={7} fill={color.surface} stroke={color.textPrimary} strokeWidth={3} />
          )}
        </Svg>
      </View>
      <Column gap="none" align="center" justify="flex-end" accessible style={styles.reading}>
        {isLowerBound && percent !== undefined && (
          <Text variant="caption" color="textSecondary">
            {t('library.atLeast')}
          </Text>
        )}
        <Text variant="heading1" isNumeric>
          {percent === undefined ? NO_VALUE : formatPercent(percent)}
        </Text>
      </Column>
      <Row gap="xs" justify="space-between">
        <Text variant="caption" color="textSecondary" aria-hidden>
          {formatPercent(0)}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('library.foodCost')}
        </Text>
        <Text variant="caption" color="textSecondary" aria-hidden>
          {formatPercent(SCALE_MAX_PERCENT)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  gauge: { minWidth: CENTER * 2 },
  arc: { position: 'absolute', top: 0, start: 0, end: 0, alignItems: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  reading: { minHeight: CENTER + spacing.xs, paddingTop: spacing.xxl },
});
