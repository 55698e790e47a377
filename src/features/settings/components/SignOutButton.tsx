import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Button, useOverlays } from '@/components';
import { selectPendingCount } from '@/offline/actionQueueSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { endSession } from '@/state/sessionThunks';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useOverlays();
  const pendingCount = useAppSelector(selectPendingCount);

  async function signOut(): Promise<void> {
    const confirmation = {
      title: t('settings.unsyncedTitle'),
      message: t('settings.unsyncedChanges', { count: pendingCount }),
      confirmLabel: t('settings.signOutAnyway'),
      isDestructive: true,
    };
    if (pendingCount === 0 || (await confirm(confirmation))) {
      await dispatch(endSession());
    }
  }

  return <Button variant="danger" icon={LogOut} label={t('settings.signOut')} onPress={signOut} />;
}
