import { Card, Column, Row, Skeleton, SummarySkeleton } from '@/components';

import { PreviewFrame } from './PreviewFrame';

/** The shape of a send screen: the preview, the totals and a recipient. */
export function DocumentSkeleton() {
  return (
    <>
      <PreviewFrame>
        <Skeleton width="40%" />
        <Skeleton width="30%" />
      </PreviewFrame>
      <Card>
        <SummarySkeleton rowCount={3} />
      </Card>
      <Card>
        <Row>
          <Skeleton width={40} height={40} />
          <Column gap="sm" fill>
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" />
          </Column>
        </Row>
      </Card>
    </>
  );
}
