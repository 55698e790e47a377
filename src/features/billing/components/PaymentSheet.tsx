import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/api';
import { Button, Divider, Sheet, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';

import { HeadlineAmount } from './HeadlineAmount';
import { RefundSheet } from './RefundSheet';

/** The details of a received payment. */
export function PaymentSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [isRefunding, setIsRefunding] = useState(false);
  const { amount, date, kind, method, providerRef, status } = payment;
  const refundButton = status === 'paid' && (
    <Button variant="danger" label={t('billing.refund.title')} onPress={() => setIsRefunding(true)} />
  );
  return (
    <Sheet title={t(`billing.paymentKinds.${kind}`)} footer={refundButton} onClose={onClose}>
      <HeadlineAmount label={t('common.amount')} amount={amount} />
      <Divider />
      {method !== '' && <SummaryRow label={t('billing.payment.method')} value={t(`billing.methods.${method}`)} />}
      <SummaryRow label={t('common.date')} value={formatDate(date, 'medium')} />
      {providerRef !== '' && <SummaryRow label={t('billing.reference')} value={providerRef} />}
      {isRefunding && <RefundSheet payment={payment} onClose={() => setIsRefunding(false)} />}
    </Sheet>
  );
}
