import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, SplitRow, Text, useIsNarrowWindow } from '@/components';
import { useLocale } from '@/i18n';

import { getResultColor } from '../chartLayout';

type ProfitHeadlineProps = { label: string; amountText: string; marginPercent: string | null };

export function ProfitHeadline({ label, amountText, marginPercent }: ProfitHeadlineProps) {
  const { t } = useTranslation();
  const { formatPercent } = useLocale();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <SplitRow align="stretch" justify="space-between" wrap isNarrow={isNarrowWindow}>
      <Column gap="xxs" accessible style={styles.amount}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="display">{amountText}</Text>
      </Column>
      {marginPercent !== null && (
        <Column
          gap="sm"
          align={isNarrowWindow ? 'baseline' : 'flex-end'}
          justify="space-between"
          accessible
          style={isNarrowWindow && styles.marginLine}
        >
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

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
  marginLine: { flexDirection: 'row', width: '100%' },
});
