import { useTranslation } from 'react-i18next';

import {
  type EventCharge,
  type EventPricing,
  useCreateEventChargeMutation,
  useDeleteEventChargeMutation,
  useUpdateEventChargeMutation,
} from '@/api';
import { FieldRow, FormSheet, pickChanges, useApiForm, useOverlays } from '@/components';
import { RemoveButton } from '@/features/profit';
import { useLocale } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { buildChargeBody, buildChargeValues } from '../chargeValues';
import { RecipeField } from './RecipeField';

type ChargeSheetProps = { eventId: string; pricing: EventPricing; charge?: EventCharge; onClose: () => void };

export function ChargeSheet({ eventId, pricing, charge, onClose }: ChargeSheetProps) {
  const { t } = useTranslation();
  const { formatPercent } = useLocale();
  const { showToast } = useOverlays();
  const { taxLabel } = useAccount().business;
  const [createCharge] = useCreateEventChargeMutation();
  const [updateCharge] = useUpdateEventChargeMutation();
  const [deleteCharge] = useDeleteEventChargeMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: buildChargeValues(charge),
    async onSubmit(values, savedValues) {
      const body = buildChargeBody(values);
      const changes = pickChanges(body, buildChargeBody(savedValues));
      await (charge
        ? updateCharge({ id: charge.id, patchedEventChargeRequest: changes }).unwrap()
        : createCharge({ newEventChargeRequest: { ...body, eventId } }).unwrap());
      onClose();
      showToast(t('common.saved'));
    },
  });

  /** A new discount usually applies to the package, and a new charge is usually drinks or hire. */
  function proposeTaxCategory({ value: isDiscount }: { value: boolean }): void {
    if (!charge) {
      form.setFieldValue('taxCategory', isDiscount ? 'reduced' : 'standard');
    }
  }

  const kindOptions = [
    { value: false, label: t('events.charges.charge') },
    { value: true, label: t('events.charges.discount') },
  ];
  const taxOptions = pricing.taxRates.map(({ taxCategory, taxRate }) => {
    const rateName = taxCategory === 'reduced' && !pricing.hasReducedRate ? 'catering' : taxCategory;
    return { value: taxCategory, label: t(`events.charges.rates.${rateName}`, { rate: formatPercent(taxRate) }) };
  });
  return (
    <FormSheet
      title={charge?.label ?? t('events.charges.add')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        charge && (
          <RemoveButton name={charge.label} onRemove={() => deleteCharge({ id: charge.id }).unwrap().then(onClose)} />
        )
      }
    >
      <form.AppField name="isDiscount" listeners={{ onChange: proposeTaxCategory }}>
        {(field) => <field.ChipField label={t('events.charges.kind')} options={kindOptions} />}
      </form.AppField>
      <form.AppField name="label">{(field) => <field.TextField label={t('profit.description')} />}</form.AppField>
      <FieldRow>
        <form.AppField name="quantity">
          {(field) => <field.DecimalField label={t('common.quantity')} fill />}
        </form.AppField>
        <form.AppField name="unitPrice">
          {(field) => <field.MoneyField label={t('events.charges.unitPrice')} fill />}
        </form.AppField>
      </FieldRow>
      <form.AppField name="taxCategory">
        {(field) => <field.ChipField label={t('events.charges.taxRate', { taxLabel })} options={taxOptions} />}
      </form.AppField>
      <form.Subscribe selector={(state) => state.values.isDiscount}>
        {(isDiscount) =>
          !isDiscount && (
            <form.AppField name="recipeId">
              {() => (
                <RecipeField
                  label={t('events.charges.recipe')}
                  help={t('events.charges.recipeHelp')}
                  initialName={charge?.recipeName}
                  isOptional
                />
              )}
            </form.AppField>
          )
        }
      </form.Subscribe>
    </FormSheet>
  );
}
