import { useTranslation } from 'react-i18next';

import type { QuotedTotals } from '@/api';
import { Card, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

export function QuotedTotalsCard({ totals }: { totals: QuotedTotals }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useLocale();
  const { taxLabel } = useAccount().business;
  return (
    <Card gap="xs">
      <SummaryRow label={t('documents.net')} value={formatMoney(totals.net)} />
      {totals.byRate.map(({ taxRate, tax, isReduced }) => (
        <SummaryRow
          key={taxRate}
          label={t(isReduced ? 'documents.reducedTax' : 'documents.tax', { taxLabel, rate: formatPercent(taxRate) })}
          value={formatMoney(tax)}
        />
      ))}
      <SummaryRow label={t('common.total')} value={formatMoney(totals.gross)} isTotal />
    </Card>
  );
}
