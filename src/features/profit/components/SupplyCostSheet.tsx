import { useTranslation } from 'react-i18next';

import {
  type SupplyCost,
  useCreateSupplyCostMutation,
  useDeleteSupplyCostMutation,
  useUpdateSupplyCostMutation,
} from '@/api';
import { FormSheet, pickChanges, useApiForm, useOverlays } from '@/components';

import { RemoveButton } from './RemoveButton';

type SupplyCostSheetProps = { eventId: string; supplyCost?: SupplyCost; onClose: () => void };

export function SupplyCostSheet({ eventId, supplyCost, onClose }: SupplyCostSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [createSupplyCost] = useCreateSupplyCostMutation();
  const [updateSupplyCost] = useUpdateSupplyCostMutation();
  const [deleteSupplyCost] = useDeleteSupplyCostMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { label: supplyCost?.label ?? '', amount: supplyCost?.amount ?? '' },
    async onSubmit(values, savedValues) {
      await (supplyCost
        ? updateSupplyCost({ id: supplyCost.id, patchedSupplyCostRequest: pickChanges(values, savedValues) }).unwrap()
        : createSupplyCost({ newSupplyCostRequest: { ...values, eventId } }).unwrap());
      onClose();
      showToast(t('common.saved'));
    },
  });
  return (
    <FormSheet
      title={supplyCost?.label ?? t('profit.addSupplyCost')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        supplyCost && (
          <RemoveButton
            name={supplyCost.label}
            onRemove={() => deleteSupplyCost({ id: supplyCost.id }).unwrap().then(onClose)}
          />
        )
      }
    >
      <form.AppField name="label">
        {(field) => <field.TextField label={t('profit.description')} placeholder={t('profit.supplyExamples')} />}
      </form.AppField>
      <form.AppField name="amount">
        {(field) => <field.MoneyField label={t('common.amount')} help={t('profit.supplyAmountHelp')} />}
      </form.AppField>
    </FormSheet>
  );
}
