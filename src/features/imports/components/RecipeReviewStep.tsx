import ImageIcon from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ingredient, RecipeDraft } from '@/api';
import {
  Badge,
  Button,
  FieldErrorText,
  IconButton,
  Notice,
  SectionHeader,
  Sheet,
  useFormValue,
  useOverlays,
} from '@/components';
import { EditorLayout, IngredientPickerSheet } from '@/features/library';
import { useAppNavigation } from '@/navigation';

import { isLineComplete, needsCheck, type ReviewLine, useReviewForm } from '../hooks/useReviewForm';
import { ReviewLineCard } from './ReviewLineCard';
import { SourcePhoto } from './SourcePhoto';

function buildAddedLine({ id, name, unit }: Ingredient): ReviewLine {
  const match = { id, name, isExact: true };
  return { originalText: name, name, match, qty: '', unit, suggestedAllergens: [], reviewReason: 'no_quantity' };
}

export function RecipeReviewStep({ draft, photoUri }: { draft: RecipeDraft; photoUri?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm, showToast } = useOverlays();
  const [openSheet, setOpenSheet] = useState<'picker' | 'photo' | null>(null);
  const { form, submit, isSubmitting } = useReviewForm(draft, ({ id }) => {
    showToast(t('common.saved'));
    navigation.replace('RecipeEditor', { recipeId: id });
  });
  const lines = useFormValue(form, (values) => values.lines);
  const uncheckedCount = lines.filter(needsCheck).length;
  const uncheckedLabel = t('imports.linesToCheck', { count: uncheckedCount });

  async function saveRecipe(): Promise<void> {
    const needsConfirmation = uncheckedCount > 0 && lines.every(isLineComplete);
    const confirmation = {
      title: uncheckedLabel,
      message: t('imports.uncheckedMessage'),
      confirmLabel: t('imports.saveAnyway'),
      cancelLabel: t('discard.cancel'),
    };
    if (!needsConfirmation || (await confirm(confirmation))) {
      await submit();
    }
  }

  return (
    <EditorLayout
      title={t('imports.reviewTitle')}
      menu={
        photoUri && (
          <IconButton icon={ImageIcon} label={t('imports.sources.photo')} onPress={() => setOpenSheet('photo')} />
        )
      }
      submit={saveRecipe}
      hasUnsavedChanges={!isSubmitting}
    >
      <form.AppField name="name">{(field) => <field.TextField label={t('common.name')} />}</form.AppField>
      <form.AppField name="yieldPortions">
        {(field) => (
          <field.IntegerField
            label={t('library.yield')}
            suffix={t('library.portions')}
            help={draft.yieldPortions === null ? t('imports.yieldHelp') : undefined}
          />
        )}
      </form.AppField>
      <SectionHeader
        title={t('library.ingredients')}
        action={uncheckedCount > 0 && <Badge tone="warning" label={uncheckedLabel} />}
      />
      <form.AppField name="lines">{() => <FieldErrorText />}</form.AppField>
      {lines.map((line, index) => (
        <ReviewLineCard key={index} form={form} line={line} index={index} />
      ))}
      <Button
        label={t('library.addIngredient')}
        icon={Plus}
        variant="secondary"
        isSmall
        onPress={() => setOpenSheet('picker')}
      />
      {lines.some((line) => !line.match) && <Notice tone="info" icon={Info} message={t('imports.newIngredientHelp')} />}
      <form.AppField name="method">
        {(field) => <field.TextField label={t('library.method')} multiline />}
      </form.AppField>
      {openSheet === 'picker' && (
        <IngredientPickerSheet
          onSelect={(ingredient) => form.pushFieldValue('lines', buildAddedLine(ingredient))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'photo' && photoUri && (
        <Sheet title={t('imports.sources.photo')} onClose={() => setOpenSheet(null)}>
          <SourcePhoto uri={photoUri} />
        </Sheet>
      )}
    </EditorLayout>
  );
}
