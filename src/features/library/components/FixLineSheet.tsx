import { useTranslation } from 'react-i18next';

import type { CostedLine } from '@/api';
import { FormSheet } from '@/components';

import { useIngredientForm } from '../hooks/useIngredientForm';
import { PriceFields } from './PriceFields';
import { WeightFields } from './WeightFields';

/** Asks only for what the ingredient of an incomplete `line` lacks. */
export function FixLineSheet({ line, onClose }: { line: CostedLine; onClose: () => void }) {
  const { t } = useTranslation();
  const { form, submit, hasUnsavedChanges } = useIngredientForm(line.ingredient, onClose);
  return (
    <FormSheet
      title={line.ingredient.name}
      message={t('library.fixHelp')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      {line.incompleteReason === 'no_price' ? (
        <PriceFields form={form} />
      ) : (
        <WeightFields form={form} units={[line.unit, line.ingredient.unit]} />
      )}
    </FormSheet>
  );
}
