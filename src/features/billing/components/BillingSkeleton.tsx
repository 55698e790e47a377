import { Card, Skeleton, SummarySkeleton } from '@/components';

/** The shape of a card with a `HeadlineAmount` above two rows. */
export function HeadlineCardSkeleton() {
  return (
    <Card gap="lg">
      <Skeleton width="30%" />
      <Skeleton width="55%" height={36} />
      <SummarySkeleton rowCount={2} />
    </Card>
  );
}

export function BillingSkeleton() {
  return (
    <>
      <HeadlineCardSkeleton />
      <Card gap="lg">
        <Skeleton width="25%" height={18} />
        <SummarySkeleton rowCount={4} />
      </Card>
    </>
  );
}
