import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/api';
import { Button, Divider, Row, Sheet, SummaryRow } from '@/components';
import { useLocale } from '@/i18n';

import { HeadlineAmount } from './HeadlineAmount';
import { RefundSheet } from './RefundSheet';

/** The details of a received payment. */
export function PaymentSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [isRefunding, setIsRefunding] = useState(false);
  const { amount, date, kind, method, providerRef, status } = payment;
  return (
    <Sheet title={t(`billing.paymentKinds.${kind}`)} onClose={onClose}>
      <Row justify="space-between" wrap>
        <HeadlineAmount label={t('common.amount')} amount={amount} />
        {/* In the footer, a double tap would also press the refund sheet's submit button. */}
        {status === 'paid' && (
          <Button variant="danger" isSmall label={t('billing.refund.title')} onPress={() => setIsRefunding(true)} />
        )}
      </Row>
      <Divider />
      {method !== '' && <SummaryRow label={t('billing.payment.method')} value={t(`billing.methods.${method}`)} />}
      <SummaryRow label={t('common.date')} value={formatDate(date, 'medium')} />
      {providerRef !== '' && <SummaryRow label={t('billing.reference')} value={providerRef} />}
      {isRefunding && <RefundSheet payment={payment} onClose={() => setIsRefunding(false)} />}
    </Sheet>
  );
}
