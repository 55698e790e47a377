import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { EventBilling, Refund } from '@/api';
import { Amount, IconTile, ListCard, ListRow } from '@/components';
import { useLocale } from '@/i18n';

import { PaymentRow } from './PaymentRow';

/** The payments and their refunds, then the next payment, unless an unpaid invoice already asks for it. */
export function PaymentList({ billing, hasUnpaidInvoice }: { billing: EventBilling; hasUnpaidInvoice: boolean }) {
  const { payments, openRequest, requestedAmount, balance, nextAction } = billing;
  const hasUnrequestedPayment =
    Number(balance) > 0 && !openRequest && !hasUnpaidInvoice && nextAction !== 'settle_cancellation';
  if (payments.length === 0 && !openRequest && !hasUnrequestedPayment) {
    return null;
  }
  return (
    <ListCard>
      {payments.flatMap((payment) => [
        <PaymentRow key={payment.id} payment={payment} />,
        ...payment.refunds.map((refund) => <RefundRow key={refund.id} refund={refund} />),
      ])}
      {openRequest && <PaymentRow payment={{ ...openRequest, amount: requestedAmount }} />}
      {hasUnrequestedPayment && <UnrequestedPaymentRow billing={billing} />}
    </ListCard>
  );
}

function UnrequestedPaymentRow({ billing }: { billing: EventBilling }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const kind = billing.nextAction === 'request_deposit' ? 'deposit' : 'balance';
  return (
    <ListRow
      title={t(`billing.paymentKinds.${kind}`)}
      subtitle={t('billing.notRequested')}
      leading={<IconTile icon={Hourglass} tone="neutral" />}
      trailing={<Amount amount={formatMoney(kind === 'deposit' ? billing.unpaidDepositAmount : billing.balance)} />}
    />
  );
}

function RefundRow({ refund }: { refund: Refund }) {
  const { t } = useTranslation();
  const { formatDate, formatDeduction } = useLocale();
  return (
    <ListRow
      title={t('status.payment.refunded')}
      subtitle={formatDate(refund.date, 'medium')}
      leading={<IconTile icon={Undo2} tone="neutral" />}
      trailing={<Amount amount={formatDeduction(refund.amount)} />}
    />
  );
}
