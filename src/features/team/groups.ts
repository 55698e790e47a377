import type { TeamMember } from '@/api';

export type TeamGroup = 'staff' | 'bookers';
type Role = TeamMember['role'];

/** The first role of a group is the default for an invitation. */
export const ROLES_BY_GROUP: Record<TeamGroup, [Role, ...Role[]]> = {
  staff: ['crew', 'manager', 'owner'],
  bookers: ['booker'],
};
