import { useTranslation } from 'react-i18next';

import { Card, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';

import { type TaxBreakdown, TaxRows } from './TaxRows';

export function TotalsCard({ totals: { net, byRate, gross } }: { totals: TaxBreakdown & { gross: string } }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  return (
    <Card gap="xs">
      <TaxRows net={net} byRate={byRate} />
      <SummaryRow label={t('common.total')} value={formatMoney(gross)} isTotal />
    </Card>
  );
}
