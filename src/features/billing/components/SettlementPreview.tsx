import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { usePreviewSettlementQuery } from '@/api';
import { Card, Notice, Skeleton, SummaryRow, Text, useDescribeError } from '@/components';
import { TaxRows } from '@/features/documents';
import { useLocale } from '@/i18n';

const PREVIEW_SKELETON_HEIGHT = 106;

export function SettlementPreview({ eventId, keptAmount }: { eventId: string; keptAmount: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const describeError = useDescribeError();
  const { data: settlement, error } = usePreviewSettlementQuery({
    id: eventId,
    settlementTermsRequest: { keptAmount },
  });
  if (error) {
    return <Notice tone="warning" icon={CircleAlert} message={describeError(error)} />;
  }
  if (!settlement) {
    return <Skeleton height={PREVIEW_SKELETON_HEIGHT} />;
  }
  const { creditedInvoices, keptTotals, amountDue, refundAmount, manualRefundAmount } = settlement;
  return (
    <>
      <Card tone="neutral" gap="xs">
        <TaxRows net={keptTotals.net} byRate={keptTotals.byRate} />
        {Number(amountDue) > 0 ? (
          <SummaryRow label={t('billing.stillToCollect')} value={formatMoney(amountDue)} isTotal />
        ) : (
          <SummaryRow label={t('billing.toRefund')} value={formatMoney(refundAmount)} isTotal />
        )}
        {creditedInvoices.map(({ id, number }) => (
          <Text key={id} variant="bodySmall" color="textSecondary">
            {t('billing.settlement.credits', { invoiceNumber: number })}
          </Text>
        ))}
      </Card>
      {Number(manualRefundAmount) > 0 && (
        <Notice
          tone="info"
          icon={Landmark}
          message={t('billing.settlement.manualRefund', { amount: formatMoney(manualRefundAmount) })}
        />
      )}
    </>
  );
}
