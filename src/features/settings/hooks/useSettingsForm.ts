import { useTranslation } from 'react-i18next';

import { pickChanges, useApiForm, useOverlays } from '@/components';

type SettingsFormOptions<Values> = {
  defaultValues: Values;
  saveChanges: (changes: Partial<Values>) => Promise<void>;
};

/** Saves only the changed values, so that a form opened from the cache does not revert a colleague's edit. */
export function useSettingsForm<Values extends object>({ defaultValues, saveChanges }: SettingsFormOptions<Values>) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  return useApiForm({
    defaultValues,
    async onSubmit(values, savedValues) {
      await saveChanges(pickChanges(values, savedValues));
      showToast(t('common.saved'));
    },
  });
}
