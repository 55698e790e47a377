import { useTranslation } from 'react-i18next';

import { FieldRow, useFormValue } from '@/components';

import type { IngredientForm } from '../hooks/useIngredientForm';
import { UNITS } from '../units';

export function PriceFields({ form }: { form: IngredientForm }) {
  const { t } = useTranslation();
  const unit = useFormValue(form, (values) => values.unit);
  const isPricedPerPack = useFormValue(form, (values) => values.isPricedPerPack);
  const unitOptions = UNITS.map((value) => ({ value, label: t(`units.name.${value}`) }));
  return (
    <>
      <form.AppField name="unit">
        {(field) => <field.ChipField label={t('common.unit')} options={unitOptions} />}
      </form.AppField>
      {isPricedPerPack ? (
        <FieldRow>
          <form.AppField name="packPrice">
            {(field) => <field.MoneyField label={t('library.packPrice')} fill />}
          </form.AppField>
          <form.AppField name="packSize">
            {(field) => <field.DecimalField label={t('library.packSize')} suffix={t(`units.name.${unit}`)} fill />}
          </form.AppField>
        </FieldRow>
      ) : (
        <form.AppField name="unitCost">
          {(field) => <field.MoneyField label={t('library.price')} suffix={t(`units.per.${unit}`)} />}
        </form.AppField>
      )}
      <form.AppField name="isPricedPerPack">
        {(field) => <field.SwitchField label={t('library.pricedPerPack')} help={t('library.pricedPerPackHelp')} />}
      </form.AppField>
    </>
  );
}
