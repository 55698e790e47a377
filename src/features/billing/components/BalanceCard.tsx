import { useTranslation } from 'react-i18next';

import type { EventBilling } from '@/api';
import { Card, ProgressBar, Row, Text } from '@/components';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { HeadlineAmount } from './HeadlineAmount';

function getHeadline({ nextAction, paid, balance, overpaidAmount }: EventBilling) {
  if (nextAction === 'settle_cancellation') {
    return { labelKey: 'billing.paidBeforeCancelling', amount: paid } as const;
  }
  if (Number(overpaidAmount) > 0) {
    return { labelKey: 'billing.toRefund', amount: overpaidAmount } as const;
  }
  if (Number(balance) === 0 && Number(paid) > 0) {
    return { labelKey: 'billing.paidInFull', amount: paid } as const;
  }
  return { labelKey: 'billing.stillToCollect', amount: balance } as const;
}

export function BalanceCard({ billing }: { billing: EventBilling }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { taxLabel } = useAccount().business;
  const { labelKey, amount } = getHeadline(billing);
  return (
    <Card gap="sm">
      <HeadlineAmount label={t(labelKey)} amount={amount} />
      {billing.nextAction !== 'settle_cancellation' && (
        <>
          <ProgressBar ratio={Number(billing.paidPercent) / 100} label={t('status.payment.paid')} />
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="label">{t('billing.paidAmount', { amount: formatMoney(billing.paid) })}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('billing.totalWithTax', { amount: formatMoney(billing.total), taxLabel })}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}
