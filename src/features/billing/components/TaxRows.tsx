import { useTranslation } from 'react-i18next';

import type { BillingTotals } from '@/api';
import { SummaryRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

/** The net amount, then the tax of each rate. */
export function TaxRows({ totals, reducedTaxRate }: { totals: BillingTotals; reducedTaxRate?: string | null }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useLocale();
  const { taxLabel } = useAccount().business;
  return (
    <>
      <SummaryRow label={t('documents.net')} value={formatMoney(totals.net)} />
      {totals.byRate.map(({ taxRate, tax }) => {
        const labelKey = taxRate === reducedTaxRate ? 'documents.reducedTax' : 'documents.tax';
        const label = t(labelKey, { taxLabel, rate: formatPercent(taxRate) });
        return <SummaryRow key={taxRate} label={label} value={formatMoney(tax)} />;
      })}
    </>
  );
}
