import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventBilling, Payment, Refund } from '@/api';
import { ActionSheet, IconTile, ListCard, ListRow, StatusBadge, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { RefundSheet } from './RefundSheet';

const METHOD_ICONS = { card: CreditCard, transfer: Landmark, cash: Banknote, other: Wallet };

export function PaymentList({ billing: { payments, openRequest, requestedAmount } }: { billing: EventBilling }) {
  if (payments.length === 0 && !openRequest) {
    return null;
  }
  return (
    <ListCard>
      {payments.flatMap((payment) => [
        <PaymentRow key={payment.id} payment={payment} />,
        ...payment.refunds.map((refund) => <RefundRow key={refund.id} refund={refund} />),
      ])}
      {openRequest && <PaymentRow payment={{ ...openRequest, amount: requestedAmount }} />}
    </ListCard>
  );
}

function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useLocale();
  const [openSheet, setOpenSheet] = useState<'actions' | 'refund' | null>(null);
  const { method, date, status } = payment;
  const title = t(`billing.paymentKinds.${payment.kind}`);
  return (
    <>
      <ListRow
        title={title}
        subtitle={
          method
            ? joinDetails(t(`billing.methods.${method}`), formatDate(date, 'medium'))
            : t('billing.dueOn', { date: formatDate(date) })
        }
        leading={<IconTile icon={method ? METHOD_ICONS[method] : Mail} tone="neutral" />}
        trailing={
          <>
            <Text variant="title" isNumeric>
              {formatMoney(payment.amount)}
            </Text>
            {status !== 'cancelled' && <StatusBadge status={`payment.${status}`} />}
          </>
        }
        onPress={status === 'paid' ? () => setOpenSheet('actions') : undefined}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={joinDetails(title, payment.providerRef)}
          actions={[
            {
              label: t('billing.refund.title'),
              icon: Undo2,
              isDestructive: true,
              onPress: () => setOpenSheet('refund'),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'refund' && <RefundSheet payment={payment} onClose={() => setOpenSheet(null)} />}
    </>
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
      trailing={
        <Text variant="title" isNumeric>
          {formatDeduction(refund.amount)}
        </Text>
      }
    />
  );
}
