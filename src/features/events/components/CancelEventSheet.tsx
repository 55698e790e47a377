import { useTranslation } from 'react-i18next';

import { useCancelEventMutation } from '@/api';
import { FormSheet, useApiForm, useOverlays } from '@/components';

export function CancelEventSheet({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [cancelEvent] = useCancelEventMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: { reason: '' },
    async onSubmit(values) {
      await cancelEvent({ id: eventId, eventCancellationRequest: values }).unwrap();
      onClose();
      showToast(t('events.activity.status.cancelled'));
    },
  });
  return (
    <FormSheet
      title={t('events.cancel.title')}
      message={t('events.cancel.message')}
      submitLabel={t('events.cancel.submit')}
      isDestructive
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <form.AppField name="reason">
        {(field) => <field.TextField label={t('events.cancel.reason')} multiline />}
      </form.AppField>
    </FormSheet>
  );
}
