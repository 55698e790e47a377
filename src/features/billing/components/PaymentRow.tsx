import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/api';
import { ActionSheet, Amount, IconTile, ListRow, StatusBadge } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { RefundSheet } from './RefundSheet';

const METHOD_ICONS = { card: CreditCard, transfer: Landmark, cash: Banknote, other: Wallet };

export function PaymentRow({ payment }: { payment: Payment }) {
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
            <Amount amount={formatMoney(payment.amount)} />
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
