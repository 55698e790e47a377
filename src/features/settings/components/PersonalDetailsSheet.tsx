import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '@/api';
import { FormSheet } from '@/components';
import { useAccount } from '@/state/hooks';

import { useSettingsForm } from '../hooks/useSettingsForm';

export function PersonalDetailsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { name, phone, company, role } = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const { form, submit, hasUnsavedChanges } = useSettingsForm({
    defaultValues: { name, phone, company },
    async saveChanges(patchedAccountRequest) {
      await updateAccount({ patchedAccountRequest }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('settings.personalDetails')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.TextField label={t('common.fullName')} autoComplete="name" autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.TextField label={t('common.phone')} autoComplete="tel" inputMode="tel" />}
      </form.AppField>
      {role === 'booker' && (
        <form.AppField name="company">{(field) => <field.TextField label={t('team.company')} />}</form.AppField>
      )}
    </FormSheet>
  );
}
