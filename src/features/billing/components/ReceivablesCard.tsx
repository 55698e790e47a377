import { useTranslation } from 'react-i18next';

import type { Receivables } from '@/api';
import { Card, Divider, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';

import { HeadlineAmount } from './HeadlineAmount';

export function ReceivablesCard({ receivables }: { receivables: Receivables }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  return (
    <Card gap="sm">
      <HeadlineAmount label={t('billing.outstanding')} amount={receivables.outstandingAmount} />
      <Divider />
      <SummaryRow
        label={t('billing.overdue')}
        value={formatMoney(receivables.overdueAmount)}
        valueColor={receivables.overdueCount > 0 ? 'danger' : undefined}
      />
      <SummaryRow label={t('status.payment.paid')} value={formatMoney(receivables.paidAmount)} />
    </Card>
  );
}
