import { useTranslation } from 'react-i18next';

import { FormSheet, useApiForm } from '@/components';

export function RecipientSheet({ onAdd, onClose }: { onAdd: (email: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { email: '' },
    onSubmit: ({ email }) => onAdd(email.trim().toLowerCase()),
  });
  return (
    <FormSheet
      title={t('documents.addRecipient')}
      submitLabel={t('common.add')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="email">
        {(field) => <field.TextField label={t('common.email')} inputMode="email" autoFocus onSubmitEditing={submit} />}
      </form.AppField>
    </FormSheet>
  );
}
