import { Text } from '@/components';
import type { TextVariant } from '@/theme';

type AmountProps = { amount: string; caption: string; variant?: TextVariant };

/** A formatted amount above its caption, for the end of a row. */
export function Amount({ amount, caption, variant = 'button' }: AmountProps) {
  return (
    <>
      <Text variant={variant} isNumeric>
        {amount}
      </Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </>
  );
}
