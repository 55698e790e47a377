import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CostedLine, Ingredient } from '@/api';
import { Button, Card, FieldErrorText, SectionHeader, Text, useFormValue } from '@/components';
import { spacing } from '@/theme';

import type { RecipeForm } from '../hooks/useRecipeForm';
import { replaceItem } from '../lists';
import { BASE_UNITS } from '../units';
import { IngredientPickerSheet } from './IngredientPickerSheet';
import { RecipeLineRow } from './RecipeLineRow';

export function RecipeLinesCard({ form, costedLines }: { form: RecipeForm; costedLines: CostedLine[] }) {
  const { t } = useTranslation();
  const lines = useFormValue(form, (values) => values.lines);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addLine(ingredient: Ingredient): void {
    form.pushFieldValue('lines', { ingredient, qty: '', unit: BASE_UNITS[ingredient.unit] });
  }

  return (
    <Card gap="xs" style={{ paddingVertical: spacing.sm }}>
      <SectionHeader
        title={t('library.ingredients')}
        action={
          <Button
            label={t('common.add')}
            accessibilityLabel={t('library.addIngredient')}
            icon={Plus}
            variant="plain"
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <form.AppField name="lines">{() => <FieldErrorText />}</form.AppField>
      {lines.length === 0 && (
        <Text color="textSecondary" style={{ paddingBottom: spacing.sm }}>
          {t('library.noLines')}
        </Text>
      )}
      {lines.map((line, index) => (
        <form.AppField key={index} name={`lines[${index}].qty`}>
          {() => (
            <RecipeLineRow
              line={line}
              // The preview lags behind the form, so its row at this index may belong to another ingredient.
              costedLine={costedLines[index]?.ingredient.id === line.ingredient.id ? costedLines[index] : undefined}
              index={index}
              rowCount={lines.length}
              onChangeUnit={(unit) => form.setFieldValue('lines', replaceItem(lines, index, { ...line, unit }))}
              onMove={(toIndex) => form.moveFieldValues('lines', index, toIndex)}
              onRemove={() => form.removeFieldValue('lines', index)}
            />
          )}
        </form.AppField>
      ))}
      {isPickerOpen && <IngredientPickerSheet onSelect={addLine} onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
}
