import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { type Guest, useGetGuestLinkQuery, useInviteGuestMutation, useReplaceGuestLinkMutation } from '@/api';
import { Button, useCopyLink, useOverlays } from '@/components';

import { useReplaceLink } from '../hooks/useReplaceLink';

export function InvitationButtons({ guest, isDisabled }: { guest: Guest; isDisabled: boolean }) {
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
