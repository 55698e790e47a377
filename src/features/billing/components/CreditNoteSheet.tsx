import { useTranslation } from 'react-i18next';

import { type InvoiceDetail, useCreateCreditNoteMutation } from '@/api';
import { FormSheet, useApiForm, useFormValue } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount } from '@/state/hooks';

export function CreditNoteSheet({ invoice, corrections, onClose }: InvoiceDetail & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useLocale();
  const navigation = useAppNavigation();
  const { taxLabel } = useAccount().business;
  const [createCreditNote] = useCreateCreditNoteMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { isPartial: false, amount: '', taxRate: '', reason: '' },
    async onSubmit({ isPartial, amount, taxRate, reason }) {
      const creditNoteRequest = isPartial ? { reason, amount, taxRate: taxRate || undefined } : { reason };
      const { invoice: creditNote } = await createCreditNote({ id: invoice.id, creditNoteRequest }).unwrap();
      onClose();
      navigation.push('InvoiceDetail', { invoiceId: creditNote.id });
    },
  });
  const isPartial = useFormValue(form, (values) => values.isPartial);
  const amount = formatMoney(corrections.creditableAmount);
  const scopeOptions = [
    { value: false, label: t('billing.credit.full') },
    { value: true, label: t('billing.credit.partial') },
  ];
  const rateOptions = invoice.totals.byRate.map(({ taxRate }) => ({ value: taxRate, label: formatPercent(taxRate) }));
  return (
    <FormSheet
      title={t('billing.kinds.credit_note')}
      submitLabel={t('billing.review')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="isPartial">
        {(field) => (
          <field.ChipField
            label={t('billing.credit.scope')}
            help={isPartial ? undefined : t('billing.credit.fullHelp', { amount })}
            options={scopeOptions}
          />
        )}
      </form.AppField>
      {isPartial && (
        <form.AppField name="amount">
          {(field) => (
            <field.MoneyField label={t('common.amount')} help={t('billing.credit.amountHelp', { amount, taxLabel })} />
          )}
        </form.AppField>
      )}
      {isPartial && rateOptions.length > 1 && (
        <form.AppField name="taxRate">
          {(field) => (
            <field.ChipField
              label={taxLabel}
              options={[{ value: '', label: t('billing.credit.allRates') }, ...rateOptions]}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="reason">
        {(field) => <field.TextField label={t('billing.credit.reason')} help={t('billing.credit.reasonHelp')} />}
      </form.AppField>
    </FormSheet>
  );
}
