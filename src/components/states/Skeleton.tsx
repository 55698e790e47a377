import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, useTheme } from '@/theme';

import { Card } from '../display/Card';
import { Column, Row } from '../primitives/Stack';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type SkeletonProps = { width?: DimensionValue; height?: number; isOnHeader?: boolean };

export function Skeleton({ width = '100%', height = 12, isOnHeader }: SkeletonProps) {
  const { color } = useTheme();
  const backgroundColor = isOnHeader ? color.headerControl : color.skeleton;
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius.control, backgroundColor }, !useReducedMotion() && PULSE_ANIMATION]}
    />
  );
}

function SkeletonRow({ tileHeight }: { tileHeight: number }) {
  return (
    <Row>
      <Skeleton width={Math.min(tileHeight, 52)} height={tileHeight} />
      <Column gap="sm" fill>
        <Skeleton width="85%" height={14} />
        <Skeleton width="60%" />
      </Column>
      <Column gap="sm" align="flex-end">
        <Skeleton width={56} height={14} />
        <Skeleton width={40} />
      </Column>
    </Row>
  );
}

export type SkeletonShape = 'cards' | 'rows' | 'detail';

export function ScreenSkeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  const rowIndexes = [0, 1, 2, 3];
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {shape === 'detail' && (
        <Card>
          <Skeleton width="35%" />
          <Skeleton width="65%" height={28} />
          <Skeleton height={72} />
        </Card>
      )}
      {shape === 'cards' ? (
        rowIndexes.map((index) => (
          <Card key={index}>
            <SkeletonRow tileHeight={62} />
          </Card>
        ))
      ) : (
        <Card gap="xxl">
          {rowIndexes.map((index) => (
            <SkeletonRow key={index} tileHeight={40} />
          ))}
        </Card>
      )}
    </Column>
  );
}
