import { Card, Column, Row, Skeleton, SummarySkeleton } from '@/components';

const BAR_HEIGHTS = [160, 124, 92, 76, 60];

export function ProfitSkeleton() {
  return (
    <>
      <Card>
        <SummarySkeleton rowCount={1} />
        <Skeleton width="50%" height={32} />
        <Row gap="lg" align="flex-end">
          {BAR_HEIGHTS.map((height) => (
            <Column key={height} fill>
              <Skeleton height={height} />
              <Skeleton />
            </Column>
          ))}
        </Row>
      </Card>
      <Card>
        <SummarySkeleton rowCount={8} />
      </Card>
    </>
  );
}
