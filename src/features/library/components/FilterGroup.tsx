import { type ReactNode } from 'react';

import { FieldFrame, Row } from '@/components';

export function FilterGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <FieldFrame label={label}>
      <Row gap="sm" wrap role="group" aria-label={label}>
        {children}
      </Row>
    </FieldFrame>
  );
}
