import { useTranslation } from 'react-i18next';

import { type Payment, useRefundPaymentMutation } from '@/api';
import { FormSheet, useApiForm, useOverlays } from '@/components';

export function RefundSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [refundPayment] = useRefundPaymentMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { amount: payment.refundableAmount },
    async onSubmit(refundRequest) {
      await refundPayment({ id: payment.id, refundRequest }).unwrap();
      onClose();
      showToast(t('billing.refund.recorded'));
    },
  });
  return (
    <FormSheet
      title={t('billing.refund.title')}
      message={payment.method === 'card' ? t('billing.refund.cardMessage') : t('billing.refund.manualMessage')}
      submitLabel={t('billing.refund.submit')}
      isDestructive
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="amount">{(field) => <field.MoneyField label={t('common.amount')} />}</form.AppField>
    </FormSheet>
  );
}
