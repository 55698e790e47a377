import { Card, Divider, Skeleton, SummarySkeleton } from '@/components';

/** The shape of a request or a booking: its details, then its figures. */
export function OrderSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="25%" />
        <Skeleton width="65%" height={22} />
        <Divider />
        <SummarySkeleton rowCount={2} />
        <Divider />
        <Skeleton width="35%" />
        <Skeleton />
        <Skeleton width="70%" />
      </Card>
      <Card gap="lg">
        <Skeleton width="30%" height={18} />
        <SummarySkeleton rowCount={5} />
      </Card>
    </>
  );
}
