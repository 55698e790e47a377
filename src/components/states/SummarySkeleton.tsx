import { Column, Row } from '../primitives/Stack';
import { Skeleton } from './Skeleton';

const LABEL_WIDTHS = ['30%', '50%', '40%'] as const;

/** The shape of `rowCount` `SummaryRow`s. */
export function SummarySkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Column gap="lg">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width={LABEL_WIDTHS[index % LABEL_WIDTHS.length]} />
          <Skeleton width="20%" />
        </Row>
      ))}
    </Column>
  );
}
