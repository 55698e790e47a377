import { useTranslation } from 'react-i18next';

import { type PaymentReceiptRequest, useRecordPaymentMutation } from '@/api';
import { FormSheet, useApiForm, useOverlays } from '@/components';
import { useLocale } from '@/i18n';

const METHODS = ['transfer', 'cash', 'other'] as const;

type RecordPaymentSheetProps = { eventId: string; defaultAmount: string; onClose: () => void };

export function RecordPaymentSheet({ eventId, defaultAmount, onClose }: RecordPaymentSheetProps) {
  const { t } = useTranslation();
  const { getToday } = useLocale();
  const { showToast } = useOverlays();
  const [recordPayment] = useRecordPaymentMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm<PaymentReceiptRequest>({
    defaultValues: { amount: defaultAmount, method: 'transfer', date: getToday(), providerRef: '' },
    async onSubmit(paymentReceiptRequest) {
      await recordPayment({ id: eventId, paymentReceiptRequest }).unwrap();
      onClose();
      showToast(t('billing.payment.recorded'));
    },
  });
  const methodOptions = METHODS.map((value) => ({ value, label: t(`billing.methods.${value}`) }));
  return (
    <FormSheet
      title={t('billing.actions.record_payment')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="amount">{(field) => <field.MoneyField label={t('common.amount')} />}</form.AppField>
      <form.AppField name="method">
        {(field) => <field.ChipField label={t('billing.payment.method')} options={methodOptions} />}
      </form.AppField>
      <form.AppField name="date">{(field) => <field.DateField label={t('common.date')} />}</form.AppField>
      <form.AppField name="providerRef">{(field) => <field.TextField label={t('billing.reference')} />}</form.AppField>
    </FormSheet>
  );
}
