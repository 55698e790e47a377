import { Card, Row, Skeleton } from '@/components';

const COLUMN_COUNT = 9;
const DISH_NAME_WIDTHS = ['26%', '18%', '22%', '25%', '20%', '28%'] as const;

function LineSkeleton({ titleWidth, cellHeight }: { titleWidth: `${number}%`; cellHeight: number }) {
  return (
    <Row gap="none" justify="space-between">
      <Skeleton width={titleWidth} height={14} />
      <Row gap="none" justify="space-between" style={{ width: '64%' }}>
        {Array.from({ length: COLUMN_COUNT }, (_, index) => (
          <Skeleton key={index} width={12} height={cellHeight} />
        ))}
      </Row>
    </Row>
  );
}

export function MatrixSkeleton() {
  return (
    <Card gap="xxxl">
      <LineSkeleton titleWidth="24%" cellHeight={64} />
      {DISH_NAME_WIDTHS.map((width) => (
        <LineSkeleton key={width} titleWidth={width} cellHeight={12} />
      ))}
    </Card>
  );
}
