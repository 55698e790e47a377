import { useTranslation } from 'react-i18next';

import { SummaryRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

export type TaxBreakdown = { net: string; byRate: { taxRate: string; tax: string; isReduced?: boolean }[] };

/** The net amount, then the tax of each rate. */
export function TaxRows({ net, byRate }: TaxBreakdown) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useLocale();
  const { taxLabel } = useAccount().business;
  return (
    <>
      <SummaryRow label={t('documents.net')} value={formatMoney(net)} />
      {byRate.map(({ taxRate, tax, isReduced }) => (
        <SummaryRow
          key={taxRate}
          label={t(isReduced ? 'documents.reducedTax' : 'documents.tax', { taxLabel, rate: formatPercent(taxRate) })}
          value={formatMoney(tax)}
        />
      ))}
    </>
  );
}
