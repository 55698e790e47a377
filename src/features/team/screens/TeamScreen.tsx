import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, SegmentedControl } from '@/components';

import { InviteButton } from '../components/InviteButton';
import { TeamMemberList } from '../components/TeamMemberList';
import type { TeamGroup } from '../groups';

export function TeamScreen() {
  const { t } = useTranslation();
  const [group, setGroup] = useState<TeamGroup>('staff');
  return (
    <Screen
      header={
        <Header title={t('team.title')} actions={<InviteButton group={group} />}>
          <SegmentedControl
            options={[
              { value: 'staff', label: t('team.staff') },
              { value: 'bookers', label: t('team.bookers') },
            ]}
            value={group}
            onChange={setGroup}
          />
        </Header>
      }
    >
      <TeamMemberList key={group} group={group} />
    </Screen>
  );
}
