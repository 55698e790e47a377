import { useTranslation } from 'react-i18next';

import { FormSheet, useApiForm } from '@/components';

type IngredientNameSheetProps = { name: string; onChange: (name: string) => void; onClose: () => void };

export function IngredientNameSheet({ name, onChange, onClose }: IngredientNameSheetProps) {
  const { t } = useTranslation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { name },
    onSubmit(values) {
      onChange(values.name.trim());
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('library.newIngredient')}
      message={t('imports.newIngredientHelp')}
      submitLabel={t('common.done')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="name">{(field) => <field.TextField label={t('common.name')} autoFocus />}</form.AppField>
    </FormSheet>
  );
}
