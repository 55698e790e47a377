import Info from 'lucide-react-native/icons/info';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TeamMember, usePagedQuery } from '@/api';
import { Notice, QueryList, SearchInput, useSearch } from '@/components';

import { ROLES_BY_GROUP, type TeamGroup } from '../groups';
import { InviteButton } from './InviteButton';
import { TeamMemberActions } from './TeamMemberActions';
import { TeamMemberRow } from './TeamMemberRow';
import { TeamMemberSheet } from './TeamMemberSheet';

/** The body of a `Screen`: a searchable list with each member's actions. */
export function TeamMemberList({ group }: { group: TeamGroup }) {
  const { t } = useTranslation();
  const { search, searchInputProps } = useSearch();
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const [editedMember, setEditedMember] = useState<TeamMember | null>(null);
  const roles = ROLES_BY_GROUP[group];
  const query = usePagedQuery('listTeamMembers', { role: roles, search });
  const roleDescription = t(`team.roleDescriptions.${roles[0]}`);
  return (
    <>
      <QueryList
        query={query}
        search={search}
        variant="rows"
        header={<SearchInput label={t('common.search')} {...searchInputProps} />}
        renderItem={(member) => (
          <TeamMemberRow member={member} onPress={member.canManage ? () => setSelectedMember(member) : undefined} />
        )}
        footer={
          group === 'bookers' &&
          Boolean(query.currentData?.length) && <Notice tone="info" icon={Info} message={roleDescription} />
        }
        emptyState={{
          icon: UserPlus,
          title: t('team.emptyTitle'),
          message: roleDescription,
          children: <InviteButton group={group} variant="primary" />,
        }}
      />
      {selectedMember && (
        <TeamMemberActions
          member={selectedMember}
          onEdit={() => setEditedMember(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
      {editedMember && <TeamMemberSheet group={group} member={editedMember} onClose={() => setEditedMember(null)} />}
    </>
  );
}
