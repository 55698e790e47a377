import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ingredient } from '@/api';
import { FormSheet } from '@/components';

import { useIngredientForm } from '../hooks/useIngredientForm';
import { IngredientFields } from './IngredientFields';

type NewIngredientSheetProps = { name: string; onClose: (createdIngredient: Ingredient | null) => void };

export function NewIngredientSheet({ name, onClose }: NewIngredientSheetProps) {
  const { t } = useTranslation();
  const [createdIngredient, setCreatedIngredient] = useState<Ingredient | null>(null);
  const { form, submit, hasUnsavedChanges } = useIngredientForm({ name }, setCreatedIngredient);
  return (
    <FormSheet
      title={t('library.newIngredient')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      isDismissed={createdIngredient !== null}
      onClose={() => onClose(createdIngredient)}
    >
      <IngredientFields form={form} isInSheet />
    </FormSheet>
  );
}
