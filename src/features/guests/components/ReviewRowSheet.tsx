import { useTranslation } from 'react-i18next';

import { type PlateCount } from '@/api';
import { Button, FormSheet, useApiForm } from '@/components';

import type { GuestImport, ReviewRow } from '../hooks/useGuestImport';
import { GuestFields, pickGuestValues } from './GuestFields';

type ReviewRowSheetProps = { row: ReviewRow; meals: PlateCount[]; guestImport: GuestImport; onClose: () => void };

export function ReviewRowSheet({ row, meals, guestImport, onClose }: ReviewRowSheetProps) {
  const { t } = useTranslation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: pickGuestValues(row),
    onSubmit(values) {
      guestImport.updateRow(row, values);
      onClose();
    },
  });

  function removeRow(): void {
    guestImport.removeRow(row);
    onClose();
  }

  return (
    <FormSheet
      title={row.name || t('common.edit')}
      submitLabel={t('common.done')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={<Button variant="plain" label={t('guests.import.leaveOut')} onPress={removeRow} />}
    >
      <GuestFields form={form} meals={meals} />
    </FormSheet>
  );
}
