import { useTranslation } from 'react-i18next';

import { Column, SplitRow, Text, useIsNarrowWindow } from '@/components';
import { useLocale } from '@/i18n';

import { getResultColor } from '../chartLayout';

type ProfitHeadlineProps = { label: string; amountText: string; marginPercent: string | null };

export function ProfitHeadline({ label, amountText, marginPercent }: ProfitHeadlineProps) {
  const { t } = useTranslation();
  const { formatPercent } = useLocale();
  return (
    <SplitRow align="stretch" justify="space-between" wrap isNarrow={useIsNarrowWindow()}>
      <Column gap="xxs" accessible style={{ flexShrink: 1 }}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="display">{amountText}</Text>
      </Column>
      {marginPercent !== null && (
        <Column align="flex-end" accessible>
          <Text variant="label" color="textSecondary">
            {t('profit.margin')}
          </Text>
          <Text variant="heading2" color={getResultColor(marginPercent)}>
            {formatPercent(marginPercent)}
          </Text>
        </Column>
      )}
    </SplitRow>
  );
}
