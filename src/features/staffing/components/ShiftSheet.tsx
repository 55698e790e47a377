import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useDeleteShiftMutation } from '@/api';
import { Button, FieldRow, FormSheet, useFormValue, useOverlays } from '@/components';

import { type ShiftTarget, useShiftForm } from '../hooks/useShiftForm';
import { EventPicker, PersonPicker } from './ShiftPickers';

export function ShiftSheet({ shift, event, onClose }: ShiftTarget & { onClose: () => void }) {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  const [deleteShift] = useDeleteShiftMutation();
  const { form, submit, hasUnsavedChanges } = useShiftForm({ shift, event }, onClose);
  const isAssigned = useFormValue(form, (values) => values.userId !== null);
  const endsNextDay = useFormValue(form, (values) => values.endTime !== '' && values.endTime < values.startTime);

  async function removeShift(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('staffing.removeTitle'),
      message: shift?.userName ? t('staffing.removeMessage', { name: shift.userName }) : undefined,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteShift({ id }).unwrap();
      showToast(t('staffing.removed'));
      onClose();
    }
  }

  return (
    <FormSheet
      title={shift ? t('staffing.editShift') : t('staffing.addShift')}
      message={(shift?.event ?? event)?.title}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        shift && (
          <Button variant="danger" icon={Trash2} label={t('common.remove')} onPress={() => removeShift(shift.id)} />
        )
      }
    >
      {!shift && !event && <EventPicker form={form} />}
      <PersonPicker form={form} shift={shift} />
      <FieldRow>
        <form.AppField name="duty">
          {(field) => (
            <field.TextField label={t('staffing.duty')} placeholder={t('staffing.dutyExample')} maxLength={100} fill />
          )}
        </form.AppField>
        <form.AppField name="date">{(field) => <field.DateField label={t('common.date')} fill />}</form.AppField>
      </FieldRow>
      <FieldRow>
        <form.AppField name="startTime">
          {(field) => <field.TimeField label={t('staffing.startTime')} fill />}
        </form.AppField>
        <form.AppField name="endTime">
          {(field) => (
            <field.TimeField
              label={t('staffing.endTime')}
              help={endsNextDay ? t('staffing.nextDay') : undefined}
              fill
            />
          )}
        </form.AppField>
      </FieldRow>
      <FieldRow>
        <form.AppField name="hourlyRate">
          {(field) => <field.MoneyField label={t('staffing.hourlyRate')} fill />}
        </form.AppField>
        {!shift && !isAssigned && (
          <form.AppField name="count">
            {(field) => <field.IntegerField label={t('staffing.peopleNeeded')} fill />}
          </form.AppField>
        )}
      </FieldRow>
    </FormSheet>
  );
}
