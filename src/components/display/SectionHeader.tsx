import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export function SectionHeader({ title, detail, action }: { title: string; detail?: string; action?: ReactNode }) {
  return (
    <Row gap="xs" justify="space-between" wrap style={!action && { paddingTop: spacing.xs }}>
      <Text variant="heading3" role="heading">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      )}
      {action}
    </Row>
  );
}
