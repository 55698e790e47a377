import { Column, Text } from '@/components';
import { useLocale } from '@/i18n';

export function HeadlineAmount({ label, amount }: { label: string; amount: string }) {
  const { formatMoney } = useLocale();
  return (
    <Column gap="xxs" accessible>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="display">{formatMoney(amount)}</Text>
    </Column>
  );
}
