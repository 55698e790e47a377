import { Card, Column, Row, Skeleton } from '@/components';
import { size, spacing } from '@/theme';

import { PROGRESS_STATUSES } from '../eventStatus';

const VALUE_WIDTHS = ['65%', '55%', '85%', '20%'] as const;

export function OverviewSkeleton() {
  return (
    <>
      <Row style={{ paddingVertical: spacing.sm }}>
        {PROGRESS_STATUSES.map((status) => (
          <Column key={status} align="center" fill>
            <Skeleton width={spacing.xxl} height={spacing.xxl} />
            <Skeleton width="80%" />
          </Column>
        ))}
      </Row>
      <Card>
        <Skeleton width="50%" height={20} />
        <Skeleton />
        <Skeleton width="40%" />
        <Skeleton height={size.button} />
      </Card>
      <Card gap="xxl">
        {VALUE_WIDTHS.map((width) => (
          <Row key={width}>
            <Skeleton width={40} height={40} />
            <Column gap="sm" fill>
              <Skeleton width="25%" />
              <Skeleton width={width} height={14} />
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
