import type { ReactNode } from 'react';

import type { ColorName } from '@/theme';

import { Row, SplitRow } from '../primitives/Stack';
import { Text } from '../primitives/Text';

type SummaryRowProps = { label: string; value: string; isTotal?: boolean; valueColor?: ColorName; leading?: ReactNode };

/** One line of a bill or breakdown. */
export function SummaryRow({ label, value, isTotal, valueColor, leading }: SummaryRowProps) {
  return (
    <Row gap="sm" accessible>
      {leading}
      <SplitRow gap="sm" fill style={{ rowGap: 0 }}>
        <Text
          variant={isTotal ? 'title' : 'body'}
          color={isTotal ? 'textPrimary' : 'textSecondary'}
          fill
          style={{ minWidth: '30%' }}
        >
          {label}
        </Text>
        <Text variant={isTotal ? 'heading2' : 'bodyStrong'} color={valueColor} isNumeric>
          {value}
        </Text>
      </SplitRow>
    </Row>
  );
}
