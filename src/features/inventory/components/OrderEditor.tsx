import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ingredient, PurchaseOrderChangesRequest } from '@/api';
import { Button, Header, Screen, ScrollBody, StickyBar, useApiForm, useDiscardGuard, useFormValue } from '@/components';
import { IngredientPickerSheet } from '@/features/library';
import { useLocale } from '@/i18n';

import { buildLineRequest, type OrderValues } from '../orderForm';
import { LineFields } from './LineFields';

type OrderEditorProps = {
  title: string;
  subtitle?: string;
  defaultValues: OrderValues;
  onSave: (changes: PurchaseOrderChangesRequest) => Promise<void>;
};

export function OrderEditor({ defaultValues, onSave, ...headerProps }: OrderEditorProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues,
    onSubmit: (values) => onSave({ supplier: values.supplier, lines: values.lines.map(buildLineRequest) }),
  });
  const ingredients = useFormValue(form, (values) => values.lines).map((line) => line.ingredient);
  useDiscardGuard(hasUnsavedChanges);

  function addLine(ingredient: Ingredient): void {
    if (ingredients.length === 0) {
      form.setFieldValue('supplier', (supplier) => supplier || ingredient.supplier);
    }
    form.pushFieldValue('lines', { ingredient, qty: ingredient.packSize ?? '', unitPrice: ingredient.unitCost ?? '' });
  }

  return (
    <Screen
      header={<Header {...headerProps} isPlain />}
      footer={
        <StickyBar>
          <Button label={t('common.save')} fill onPress={submit} />
        </StickyBar>
      }
    >
      <ScrollBody>
        <form.AppField name="supplier">{(field) => <field.TextField label={t('library.supplier')} />}</form.AppField>
        {ingredients.map((ingredient, index) => (
          <LineFields
            key={ingredient.id}
            form={form}
            index={index}
            ingredient={ingredient}
            detail={
              ingredient.packSize &&
              t('inventory.order.packSize', { quantity: formatQuantity(ingredient.packSize, ingredient.unit) })
            }
            onRemove={() => form.removeFieldValue('lines', index)}
          />
        ))}
        <Button
          label={t('library.addIngredient')}
          icon={Plus}
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      </ScrollBody>
      {isPickerOpen && (
        <IngredientPickerSheet
          excludedIds={ingredients.map(({ id }) => id)}
          onSelect={addLine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
