import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type EventBilling, type Payment, useRequestPaymentMutation, useWithdrawPaymentRequestMutation } from '@/api';
import { ActionSheet, Button, IconButton, Row, type SheetAction, StickyBar, useOverlays } from '@/components';
import { useLocale } from '@/i18n';

import { useOpenInvoice } from '../hooks/useOpenInvoice';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { SettlementSheet } from './SettlementSheet';

type ActionName = EventBilling['availableActions'][number];

export function BillingActionBar({ eventId, billing }: { eventId: string; billing: EventBilling }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { confirm, showToast } = useOverlays();
  const openInvoice = useOpenInvoice();
  const [requestPayment] = useRequestPaymentMutation();
  const [withdrawRequest] = useWithdrawPaymentRequestMutation();
  const [openSheet, setOpenSheet] = useState<'actions' | 'payment' | 'settlement' | null>(null);
  const { availableActions, nextAction, payerEmail: email } = billing;

  async function confirmRequest(kind: Payment['kind'], amount: string): Promise<void> {
    const message = t(email ? 'billing.requestMessage' : 'billing.requestWithoutEmail', {
      email,
      amount: formatMoney(amount),
    });
    if (
      await confirm({ title: t(`billing.actions.request_${kind}`), message, confirmLabel: t('billing.sendRequest') })
    ) {
      await requestPayment({ id: eventId, paymentKindRequest: { kind } }).unwrap();
      showToast(t('billing.payment.requested'));
    }
  }

  async function confirmWithdrawal(): Promise<void> {
    const confirmLabel = t('billing.actions.withdraw_request');
    if (await confirm({ title: t('billing.withdrawTitle'), confirmLabel, isDestructive: true })) {
      await withdrawRequest({ id: eventId }).unwrap();
    }
  }

  const actions: Record<ActionName, Omit<SheetAction, 'label'>> = {
    request_deposit: { icon: Mail, onPress: () => confirmRequest('deposit', billing.unpaidDepositAmount) },
    request_balance: { icon: Mail, onPress: () => confirmRequest('balance', billing.balance) },
    record_payment: { icon: Landmark, onPress: () => setOpenSheet('payment') },
    invoice_deposit: { icon: ReceiptText, onPress: () => openInvoice(eventId, 'deposit') },
    invoice_event: { icon: ReceiptText, onPress: () => openInvoice(eventId, 'final') },
    settle_cancellation: { icon: Scale, onPress: () => setOpenSheet('settlement') },
    withdraw_request: { icon: CircleX, isDestructive: true, onPress: confirmWithdrawal },
  };
  const otherActions = availableActions
    .filter((name) => name !== nextAction)
    .map((name) => ({ ...actions[name], label: t(`billing.actions.${name}`) }));
  const isAwaitingSignature = nextAction === 'request_deposit' && !availableActions.includes(nextAction);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {availableActions.length > 0 && (
        <StickyBar note={isAwaitingSignature ? t('billing.awaitingSignature') : t('billing.neverAutomatic')}>
          <Row gap="sm" fill>
            {nextAction ? (
              <Button
                label={t(`billing.actions.${nextAction}`)}
                isDisabled={isAwaitingSignature}
                onPress={actions[nextAction].onPress}
                fill
              />
            ) : (
              <Button
                label={t('common.moreActions')}
                variant="secondary"
                onPress={() => setOpenSheet('actions')}
                fill
              />
            )}
            {nextAction && otherActions.length > 0 && (
              <IconButton
                icon={Ellipsis}
                label={t('common.moreActions')}
                variant="secondary"
                onPress={() => setOpenSheet('actions')}
              />
            )}
          </Row>
        </StickyBar>
      )}
      {openSheet === 'actions' && (
        <ActionSheet title={t('common.moreActions')} actions={otherActions} onClose={closeSheet} />
      )}
      {openSheet === 'payment' && (
        <RecordPaymentSheet
          eventId={eventId}
          defaultAmount={billing.openRequest ? billing.requestedAmount : billing.balance}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'settlement' && <SettlementSheet eventId={eventId} billing={billing} onClose={closeSheet} />}
    </>
  );
}
