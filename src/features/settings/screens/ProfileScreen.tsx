import { useTranslation } from 'react-i18next';

import { ListCard, Screen, ScrollBody } from '@/components';
import { NotificationPermissionNotice, NotificationsLink } from '@/features/notifications';
import { joinDetails } from '@/i18n';
import { useAccount } from '@/state/hooks';

import { IdentityHeader } from '../components/IdentityHeader';
import { PersonalSettings } from '../components/PersonalSettings';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { name, role, business } = useAccount();
  return (
    <Screen header={<IdentityHeader name={name} details={joinDetails(t(`team.roles.${role}`), business.name)} />}>
      <ScrollBody>
        <NotificationPermissionNotice />
        <ListCard>
          <NotificationsLink />
        </ListCard>
        <PersonalSettings />
      </ScrollBody>
    </Screen>
  );
}
