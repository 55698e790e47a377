import { StyleSheet, View } from 'react-native';

import { Row } from '@/components';
import { radius, spacing, useTheme } from '@/theme';

import { FOOD_COST_BANDS, getScaleRatio } from '../foodCost';

const MARKER_SIZE = 16;

export function FoodCostBar({ percent }: { percent?: string }) {
  const { chart, color } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      <Row gap="xxs" align="stretch" style={styles.track}>
        {FOOD_COST_BANDS.map((band) => (
          <View
            key={band.color}
            style={{ flex: band.endPercent - band.startPercent, backgroundColor: chart[band.color] }}
          />
        ))}
      </Row>
      {percent !== undefined && (
        <View
          style={[
            styles.marker,
            {
              start: `${getScaleRatio(percent) * 100}%`,
              backgroundColor: color.surface,
              borderColor: color.textPrimary,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: spacing.sm, borderRadius: radius.pill, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
  },
});
