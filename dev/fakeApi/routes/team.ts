import type { InvitationRequest, PaginatedTeamMemberList, PatchedTeamMemberRequest, TeamMember } from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

export function buildTeamMember(overrides: Partial<TeamMember> = {}): TeamMember {
  return {
    id: createId(),
    role: 'crew',
    name: 'Kit Moran',
    email: 'kit@harbourkitchen.example',
    phone: '',
    company: '',
    locale: 'en',
    hourlyRate: '18.00',
    status: 'active',
    canManage: true,
    ...overrides,
  };
}

export function createTeamState() {
  return { teamMembers: [] as TeamMember[] };
}

function updateMember({ state, id }: FakeRequest, changes: Partial<TeamMember>): TeamMember {
  return Object.assign(findRow(state.teamMembers, id), changes);
}

export const teamRoutes: FakeRoutes = {
  'GET /team-members': ({ state, query }): PaginatedTeamMemberList =>
    buildPage(
      state.teamMembers.filter((member) => query.role?.includes(member.role) ?? true),
      query,
    ),
  'POST /team-members': ({ state, body }: FakeRequest<InvitationRequest>): TeamMember => {
    const member = buildTeamMember({ ...body, status: 'invited' });
    state.teamMembers.push(member);
    return member;
  },
  'PATCH /team-members/:id': (request: FakeRequest<PatchedTeamMemberRequest>) => updateMember(request, request.body),
  'POST /team-members/:id/deactivate': (request) => updateMember(request, { status: 'deactivated' }),
  'POST /team-members/:id/reactivate': (request) => updateMember(request, { status: 'active' }),
  'POST /team-members/:id/invitation': () => null,
  'DELETE /team-members/:id/invitation': ({ state, id }) => {
    state.teamMembers = state.teamMembers.filter((member) => member.id !== id);
  },
};
