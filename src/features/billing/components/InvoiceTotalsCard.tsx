import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import type { InvoiceDetail } from '@/api';
import { Card, Column, Notice, SummaryRow } from '@/components';
import { TaxRows } from '@/features/documents';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

export function InvoiceTotalsCard({ invoice, corrections }: InvoiceDetail) {
  const { t } = useTranslation();
  const { formatDeduction, formatMoney } = useLocale();
  const label = useAccount().business.registrationLabel;
  const isCreditNote = invoice.kind === 'credit_note';
  const byRate = invoice.totals.byRate.map((row) => ({ ...row, isReduced: row.taxRate === invoice.reducedTaxRate }));
  return (
    <Card gap="sm">
      <Column gap="xs">
        <TaxRows net={invoice.totals.net} byRate={byRate} />
        <SummaryRow label={t('common.total')} value={formatMoney(invoice.gross)} isTotal={isCreditNote} />
        {Number(corrections.creditedAmount) > 0 && (
          <SummaryRow label={t('billing.credited')} value={formatDeduction(corrections.creditedAmount)} />
        )}
        {Number(invoice.amountPaid) > 0 && (
          <SummaryRow label={t('status.payment.paid')} value={formatDeduction(invoice.amountPaid)} />
        )}
        {!isCreditNote && <SummaryRow label={t('billing.amountDue')} value={formatMoney(invoice.amountDue)} isTotal />}
      </Column>
      {invoice.sellerTaxRegNo ? (
        <Notice
          tone="success"
          icon={BadgeCheck}
          message={t('billing.taxNumber.present', { label, taxRegNo: invoice.sellerTaxRegNo })}
        />
      ) : (
        <Notice tone="warning" icon={CircleAlert} message={t('billing.taxNumber.title', { label })} />
      )}
    </Card>
  );
}
