import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiForm, useOverlays } from '@/components';

type SettingsFormOptions<Values> = {
  defaultValues: Values;
  saveChanges: (changes: Partial<Values>) => Promise<void>;
};

/** Saves only the changed values, so that a form opened from the cache does not revert a colleague's edit. */
export function useSettingsForm<Values extends object>({ defaultValues, saveChanges }: SettingsFormOptions<Values>) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [savedValues, setSavedValues] = useState(defaultValues);
  return useApiForm({
    defaultValues,
    async onSubmit(values) {
      const changes = Object.entries(values).filter(([name, value]) => value !== savedValues[name as keyof Values]);
      await saveChanges(Object.fromEntries(changes) as Partial<Values>);
      setSavedValues(values);
      showToast(t('common.saved'));
    },
  });
}
