import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import {
  type Guest,
  type GuestSummary,
  useCreateGuestMutation,
  useDeleteGuestMutation,
  useGetGuestLinkQuery,
  useInviteGuestMutation,
  useReplaceGuestLinkMutation,
  useUpdateGuestMutation,
} from '@/api';
import {
  Button,
  Column,
  FormSheet,
  pickChanges,
  useApiForm,
  useCopyLink,
  useDestructiveConfirmations,
  useOverlays,
} from '@/components';

import { useReplaceLink } from '../hooks/useReplaceLink';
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

function InvitationButtons({ guest, isDisabled }: { guest: Guest; isDisabled: boolean }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const copyLink = useCopyLink();
  const replaceLink = useReplaceLink();
  const link = useGetGuestLinkQuery({ id: guest.id }).currentData;
  const [inviteGuest] = useInviteGuestMutation();
  const [replaceGuestLink] = useReplaceGuestLinkMutation();
  const buttonProps = { variant: 'outline', isSmall: true, isDisabled } as const;

  async function sendInvitation(): Promise<void> {
    const { guestCount } = await inviteGuest({ id: guest.id }).unwrap();
    showToast(t('guests.emails.sending', { count: guestCount }));
  }

  return (
    <>
      {guest.email !== '' && (
        <Button {...buttonProps} icon={Mail} label={t('guests.form.invite')} onPress={sendInvitation} />
      )}
      {link && (
        <Button {...buttonProps} icon={Copy} label={t('guests.link.copyPersonal')} onPress={() => copyLink(link.url)} />
      )}
      <Button
        {...buttonProps}
        icon={RefreshCw}
        label={t('guests.link.replace')}
        onPress={() => replaceLink(() => replaceGuestLink({ id: guest.id }).unwrap())}
      />
    </>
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
