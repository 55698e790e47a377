import Info from 'lucide-react-native/icons/info';
import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';

import type { TaxSummary } from '@/api';
import { Amount, Card, Divider, EmptyState, ListCard, ListRow, Notice, SectionHeader, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { HeadlineAmount } from './HeadlineAmount';

export function TaxFigures({ totals, isTaxDueOnReceipt }: TaxSummary) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useLocale();
  const { taxLabel } = useAccount().business;
  if (totals.byRate.length === 0) {
    return <EmptyState icon={Percent} title={t('billing.tax.empty')} message={t('billing.tax.emptyMessage')} />;
  }
  return (
    <>
      <Card gap="sm">
        <HeadlineAmount label={t('billing.tax.onSales', { taxLabel })} amount={totals.tax} />
        <Divider />
        <SummaryRow label={t('documents.net')} value={formatMoney(totals.net)} />
        <SummaryRow label={t('common.total')} value={formatMoney(totals.gross)} />
      </Card>
      <SectionHeader title={t('billing.tax.byRate')} />
      <ListCard>
        {totals.byRate.map(({ taxRate, net, tax }) => (
          <ListRow
            key={taxRate}
            title={t('documents.tax', { taxLabel, rate: formatPercent(taxRate) })}
            subtitle={t('billing.tax.onNet', { amount: formatMoney(net) })}
            trailing={<Amount amount={formatMoney(tax)} />}
          />
        ))}
      </ListCard>
      {isTaxDueOnReceipt && <Notice tone="info" icon={Info} message={t('billing.tax.onReceipt')} />}
    </>
  );
}
