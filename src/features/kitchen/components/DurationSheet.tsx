import { useTranslation } from 'react-i18next';

import { type PrepTask, useSetPrepTaskDurationMutation } from '@/api';
import { FormSheet, useApiForm, useOverlays } from '@/components';

export function DurationSheet({ task, onClose }: { task: PrepTask; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [setPrepTaskDuration] = useSetPrepTaskDurationMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { durationMin: task.durationMin },
    async onSubmit(prepTaskDurationRequest) {
      await setPrepTaskDuration({ id: task.id, prepTaskDurationRequest }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('kitchen.duration')}
      message={t('kitchen.durationMessage')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="durationMin">{(field) => <field.IntegerField label={t('kitchen.minutes')} />}</form.AppField>
    </FormSheet>
  );
}
