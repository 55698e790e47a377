import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '@/api';
import { Amount, IconTile, ListRow, StatusBadge } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { PaymentSheet } from './PaymentSheet';

const METHOD_ICONS = { card: CreditCard, transfer: Landmark, cash: Banknote, other: Wallet };

export function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { method, date, status } = payment;
  return (
    <>
      <ListRow
        title={t(`billing.paymentKinds.${payment.kind}`)}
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
        onPress={status === 'paid' ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && <PaymentSheet payment={payment} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
