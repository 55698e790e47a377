import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import {
  type Guest,
  type GuestSummary,
  useCreateGuestMutation,
  useDeleteGuestMutation,
  useUpdateGuestMutation,
} from '@/api';
import {
  Button,
  Column,
  FormSheet,
  pickChanges,
  useApiForm,
  useDestructiveConfirmations,
  useOverlays,
} from '@/components';

import { GuestFields, type GuestValues, pickGuestValues } from './GuestFields';
import { InvitationButtons } from './InvitationButtons';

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
  return (
    <FormSheet
      title={guest?.name ?? t('guests.add')}
      submit={submit}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <GuestFields form={form} meals={summary.meals} />
      {guest && (
        <Column gap="sm">
          {summary.isRsvpOpen && <InvitationButtons guest={guest} isDisabled={hasUnsavedChanges} />}
          <RemoveGuestButton guest={guest} onRemoved={onClose} />
        </Column>
      )}
    </FormSheet>
  );
}

function RemoveGuestButton({ guest, onRemoved }: { guest: Guest; onRemoved: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { confirmRemoval } = useDestructiveConfirmations();
  const [deleteGuest] = useDeleteGuestMutation();

  async function removeGuest(): Promise<void> {
    if (await confirmRemoval(t('common.removeNamed', { name: guest.name }), t('guests.form.removeMessage'))) {
      await deleteGuest({ id: guest.id }).unwrap();
      showToast(t('guests.form.removed'));
      onRemoved();
    }
  }

  return <Button variant="danger" isSmall icon={UserMinus} label={t('guests.form.remove')} onPress={removeGuest} />;
}
