import { useTranslation } from 'react-i18next';

import { type EventDetail, useUpdateEventMutation } from '@/api';
import { FormSheet, pickChanges, useApiForm, useOverlays } from '@/components';
import { useLocale } from '@/i18n';

import { type EventSection, EventSectionFields, type EventValues } from './EventSectionFields';

type EventEditSheetProps = { event: EventDetail; section: EventSection; onClose: () => void };

export function EventEditSheet({ event, section, onClose }: EventEditSheetProps) {
  const { t } = useTranslation();
  const { toLocalDate, toLocalTime } = useLocale();
  const { showToast } = useOverlays();
  const [updateEvent] = useUpdateEventMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm<EventValues>({
    defaultValues: { ...event, serviceDate: toLocalDate(event.serviceAt), serviceTime: toLocalTime(event.serviceAt) },
    async onSubmit(values, savedValues) {
      await updateEvent({ id: event.id, patchedEventChangesRequest: pickChanges(values, savedValues) }).unwrap();
      onClose();
      showToast(t('common.saved'));
    },
  });
  return (
    <FormSheet
      title={t(`events.edit.${section}`)}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <EventSectionFields form={form} section={section} />
    </FormSheet>
  );
}
