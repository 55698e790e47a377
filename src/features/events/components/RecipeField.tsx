import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeSummary } from '@/api';
import { Column, FieldFrame, type FieldProps, IconButton, PickerButton, Row, useField } from '@/components';
import { RecipePickerSheet } from '@/features/library';

type RecipeFieldProps = FieldProps & { initialName?: string | null; excludedIds?: string[]; isOptional?: boolean };

/** For a recipe's ID, or an empty string. */
export function RecipeField({ initialName, excludedIds, isOptional, ...frameProps }: RecipeFieldProps) {
  const { t } = useTranslation();
  const { value, setValue, error } = useField<string>();
  const [name, setName] = useState(initialName ?? '');
  const [isPicking, setIsPicking] = useState(false);

  function selectRecipe(recipe: RecipeSummary): void {
    setName(recipe.name);
    setValue(recipe.id);
  }

  return (
    <FieldFrame {...frameProps} error={error}>
      <Row gap="xs">
        <Column fill>
          <PickerButton
            label={frameProps.label}
            valueText={value && name}
            hasError={Boolean(error)}
            onPress={() => setIsPicking(true)}
          />
        </Column>
        {isOptional && value !== '' && (
          <IconButton icon={X} label={t('common.removeNamed', { name })} onPress={() => setValue('')} />
        )}
      </Row>
      {isPicking && (
        <RecipePickerSheet excludedIds={excludedIds} onSelect={selectRecipe} onClose={() => setIsPicking(false)} />
      )}
    </FieldFrame>
  );
}
