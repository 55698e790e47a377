import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import {
  type Guest,
  useDeleteGuestMutation,
  useGetGuestLinkQuery,
  useInviteGuestMutation,
  useReplaceGuestLinkMutation,
} from '@/api';
import { ActionRow, Column, Divider, useCopyLink, useDestructiveConfirmations, useOverlays } from '@/components';

import { useReplaceRsvpLink } from '../hooks/useReplaceRsvpLink';

type GuestActionsProps = { guest: Guest; canInvite: boolean; onRemoved: () => void };

export function GuestActions({ guest, canInvite, onRemoved }: GuestActionsProps) {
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

  return (
    <Column gap="none">
      <Divider />
      {canInvite && <InvitationRows guest={guest} />}
      <ActionRow icon={UserMinus} label={t('guests.form.remove')} isDestructive onPress={removeGuest} />
    </Column>
  );
}

function InvitationRows({ guest }: { guest: Guest }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const copyLink = useCopyLink();
  const replaceLink = useReplaceRsvpLink();
  const link = useGetGuestLinkQuery({ id: guest.id }).currentData;
  const [inviteGuest] = useInviteGuestMutation();
  const [replaceGuestLink] = useReplaceGuestLinkMutation();

  async function sendInvitation(): Promise<void> {
    const { guestCount } = await inviteGuest({ id: guest.id }).unwrap();
    showToast(t('guests.emails.sending', { count: guestCount }));
  }

  return (
    <>
      {guest.email !== '' && <ActionRow icon={Mail} label={t('guests.form.invite')} onPress={sendInvitation} />}
      {link && <ActionRow icon={Copy} label={t('guests.link.copyPersonal')} onPress={() => copyLink(link.url)} />}
      <ActionRow
        icon={RefreshCw}
        label={t('documents.link.replace')}
        onPress={() => replaceLink(() => replaceGuestLink({ id: guest.id }).unwrap())}
      />
    </>
  );
}
