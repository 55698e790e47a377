import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components';

import type { IngredientForm } from '../hooks/useIngredientForm';
import { BASE_UNITS, type Unit } from '../units';

/** Shows the weights that a conversion between `units` needs. */
export function WeightFields({ form, units }: { form: IngredientForm; units: readonly Unit[] }) {
  const { t } = useTranslation();
  const baseUnits = units.map((unit) => BASE_UNITS[unit]);
  return (
    <FieldRow>
      {baseUnits.includes('ml') && (
        <form.AppField name="gramsPerMl">
          {(field) => <field.DecimalField label={t('library.gramsPerMl')} suffix={t('units.name.g')} fill />}
        </form.AppField>
      )}
      {baseUnits.includes('each') && (
        <form.AppField name="gramsPerEach">
          {(field) => <field.DecimalField label={t('library.gramsPerEach')} suffix={t('units.name.g')} fill />}
        </form.AppField>
      )}
    </FieldRow>
  );
}
