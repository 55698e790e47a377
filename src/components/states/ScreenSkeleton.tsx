import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { size, spacing } from '@/theme';

import { Card, ListCard } from '../display/Card';
import { Column, Row } from '../primitives/Stack';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = ['85%', '65%', '75%', '55%', '80%', '70%'] as const;

function SkeletonRow({ titleWidth, tileHeight }: { titleWidth: `${number}%`; tileHeight?: number }) {
  return (
    <Row>
      {tileHeight !== undefined && <Skeleton width={Math.min(tileHeight, 52)} height={tileHeight} />}
      <Column gap="sm" fill>
        <Skeleton width={titleWidth} height={14} />
        <Skeleton width="45%" />
      </Column>
      <Column gap="sm" align="flex-end">
        <Skeleton width={56} height={14} />
        <Skeleton width={40} />
      </Column>
    </Row>
  );
}

function SkeletonRows({ tileHeight }: { tileHeight?: number }) {
  return (
    <ListCard>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Column key={titleWidth} justify="center" style={{ height: size.input + spacing.md }}>
          <SkeletonRow titleWidth={titleWidth} tileHeight={tileHeight} />
        </Column>
      ))}
    </ListCard>
  );
}

function FieldSkeleton({ fill }: { fill?: boolean }) {
  return (
    <Column gap="sm" fill={fill} style={{ paddingTop: spacing.xs }}>
      <Skeleton width={96} />
      <Skeleton height={size.input} />
    </Column>
  );
}

const summaryCard = (
  <Card>
    <Skeleton width="35%" />
    <Skeleton width="65%" height={28} />
    <Skeleton height={size.input} />
  </Card>
);

const SHAPES = {
  cards: TITLE_WIDTHS.map((titleWidth) => (
    <Card key={titleWidth}>
      <SkeletonRow titleWidth={titleWidth} tileHeight={62} />
    </Card>
  )),
  rows: <SkeletonRows tileHeight={40} />,
  textRows: <SkeletonRows />,
  detail: (
    <>
      {summaryCard}
      <SkeletonRows tileHeight={40} />
    </>
  ),
  form: TITLE_WIDTHS.slice(0, 3).map((titleWidth) => (
    <Card key={titleWidth}>
      <Skeleton width="45%" height={20} />
      <FieldSkeleton />
      <FieldSkeleton />
    </Card>
  )),
  editor: (
    <>
      {summaryCard}
      <Row>
        <FieldSkeleton fill />
        <FieldSkeleton fill />
      </Row>
      <SkeletonRows />
    </>
  ),
};

/** The name of a common layout, or the `Skeleton` elements of another. */
export type SkeletonShape = keyof typeof SHAPES | ReactElement;

export function ScreenSkeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {typeof shape === 'string' ? SHAPES[shape] : shape}
    </Column>
  );
}
