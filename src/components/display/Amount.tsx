import type { ColorName, TextVariant } from '@/theme';

import { Text } from '../primitives/Text';

type AmountProps = { amount: string; caption?: string | null; captionColor?: ColorName; variant?: TextVariant };

/** A formatted amount above its caption, for the end column of a row. */
export function Amount({ amount, caption, captionColor = 'textSecondary', variant = 'title' }: AmountProps) {
  return (
    <>
      <Text variant={variant} isNumeric>
        {amount}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      )}
    </>
  );
}
