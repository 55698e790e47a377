import { useTranslation } from 'react-i18next';

import { type PurchaseOrder, useSendPurchaseOrderMutation } from '@/api';
import { FormSheet, useApiForm } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

type SendOrderSheetProps = { order: PurchaseOrder; onQueued?: () => void; onClose: () => void };

export function SendOrderSheet({ order, onQueued, onClose }: SendOrderSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const [sendOrder] = useSendPurchaseOrderMutation();
  const isResend = order.status === 'sent';
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { recipient: order.supplierEmail, note: order.note, isResend },
    async onSubmit(purchaseOrderSendRequest) {
      await sendOrder({ id: order.id, purchaseOrderSendRequest }).unwrap();
      onClose();
      onQueued?.();
    },
  });
  return (
    <FormSheet
      title={t('inventory.order.send')}
      message={joinDetails(order.supplier, order.number, formatMoney(order.total))}
      submitLabel={t('common.send')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="recipient">
        {(field) => (
          <field.TextField
            label={t('inventory.order.supplierEmail')}
            help={t('inventory.order.supplierEmailHelp')}
            inputMode="email"
          />
        )}
      </form.AppField>
      {!isResend && (
        <form.AppField name="note">
          {(field) => <field.TextField label={t('common.notes')} help={t('inventory.order.noteHelp')} multiline />}
        </form.AppField>
      )}
    </FormSheet>
  );
}
