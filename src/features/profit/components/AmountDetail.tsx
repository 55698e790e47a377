import { Text } from '@/components';
import type { ColorName } from '@/theme';

type AmountDetailProps = { amountText: string; detail: string | null; detailColor?: ColorName };

/** The `trailing` content of a `ListRow`. */
export function AmountDetail({ amountText, detail, detailColor = 'textSecondary' }: AmountDetailProps) {
  return (
    <>
      <Text variant="title" isNumeric>
        {amountText}
      </Text>
      {detail !== null && (
        <Text variant="bodySmall" color={detailColor}>
          {detail}
        </Text>
      )}
    </>
  );
}
