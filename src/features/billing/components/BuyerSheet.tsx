import { useTranslation } from 'react-i18next';

import { type Invoice, useUpdateInvoiceBuyerMutation } from '@/api';
import { FormSheet, pickChanges, useApiForm } from '@/components';
import { AddressFields } from '@/features/settings';
import { useAccount } from '@/state/hooks';

export function BuyerSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation();
  const { country, registrationLabel } = useAccount().business;
  const [updateBuyer] = useUpdateInvoiceBuyerMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { ...invoice.buyer, shouldUpdateClient: false },
    async onSubmit(values, savedValues) {
      await updateBuyer({
        id: invoice.id,
        patchedInvoiceBuyerUpdateRequest: pickChanges(values, savedValues),
      }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet title={t('billing.buyer.title')} submit={submit} hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      <form.AppField name="name">{(field) => <field.TextField label={t('common.name')} />}</form.AppField>
      <form.AppField name="contactName">
        {(field) => <field.TextField label={t('billing.buyer.contactName')} />}
      </form.AppField>
      <AddressFields form={form} />
      <form.AppField name="taxRegNo">
        {(field) => <field.TextField label={registrationLabel} autoCapitalize="characters" autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="reference">
        {(field) => <field.TextField label={t('billing.reference')} help={t('billing.buyer.referenceHelp')} />}
      </form.AppField>
      {country === 'IN' && (
        <form.AppField name="placeOfSupply">
          {(field) => (
            <field.TextField label={t('billing.buyer.placeOfSupply')} help={t('billing.buyer.placeOfSupplyHelp')} />
          )}
        </form.AppField>
      )}
      <form.AppField name="shouldUpdateClient">
        {(field) => <field.SwitchField label={t('billing.buyer.updateClient')} />}
      </form.AppField>
    </FormSheet>
  );
}
