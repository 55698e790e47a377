import { type QueryState, type TeamMember, usePagedQuery } from '@/api';

export function useActiveStaff(): QueryState<TeamMember[]> {
  return usePagedQuery('listTeamMembers', { role: ['crew', 'manager', 'owner'], isActive: true, pageSize: 200 });
}
