import { useTranslation } from 'react-i18next';

import { type Guest, type GuestSummary, useCreateGuestMutation, useUpdateGuestMutation } from '@/api';
import { FormSheet, pickChanges, useApiForm, useOverlays } from '@/components';

import { GuestActions } from './GuestActions';
import { GuestFields, type GuestValues, pickGuestValues } from './GuestFields';

const NEW_GUEST: GuestValues = { name: '', email: '', rsvp: 'invited', mealRecipeId: null, dietary: '' };

type GuestSheetProps = { eventId: string; summary: GuestSummary; guest?: Guest; onClose: () => void };

export function GuestSheet({ eventId, summary, guest, onClose }: GuestSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [createGuest] = useCreateGuestMutation();
  const [updateGuest] = useUpdateGuestMutation();
  const { form, submit, hasUnsavedChanges } = useApiForm({
    defaultValues: pickGuestValues(guest ?? NEW_GUEST),
    async onSubmit(values, savedValues) {
      await (
        guest
          ? updateGuest({ id: guest.id, patchedGuestDetailsRequest: pickChanges(values, savedValues) })
          : createGuest({ newGuestRequest: { eventId, ...values } })
      ).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  // An invitation goes to the saved address, which may not be the one on screen.
  const canInvite = summary.isRsvpOpen && !hasUnsavedChanges;
  return (
    <FormSheet
      title={guest?.name ?? t('guests.add')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <GuestFields form={form} meals={summary.meals} />
      {guest && <GuestActions guest={guest} canInvite={canInvite} onRemoved={onClose} />}
    </FormSheet>
  );
}
