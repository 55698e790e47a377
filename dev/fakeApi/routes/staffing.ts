import type {
  CostedShift,
  EventReference,
  EventRoster,
  PaginatedRosterShiftList,
  PaginatedShiftList,
  Roster,
  RosterShift,
  RosterTotals,
  ShiftCreationRequest,
  ShiftDetailsRequest,
} from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

export function buildEventReference(overrides: Partial<EventReference> = {}): EventReference {
  return {
    id: 'event-1',
    title: 'Board lunch',
    status: 'confirmed',
    serviceAt: '2027-01-12T12:30:00Z',
    venue: 'The Print Loft',
    ...overrides,
  };
}

export function buildShift(overrides: Partial<RosterShift> = {}): RosterShift {
  return {
    id: createId(),
    event: buildEventReference(),
    userId: null,
    userName: null,
    duty: 'Chef',
    start: '2027-01-12T07:30:00Z',
    end: '2027-01-12T14:30:00Z',
    hours: '7',
    hourlyRate: '20.00',
    cost: '140.00',
    hasOverlap: false,
    ...overrides,
  };
}

export function createStaffingState() {
  return { shifts: [] as RosterShift[] };
}

function buildTotals(shifts: RosterShift[]): RosterTotals {
  const unassignedCount = shifts.filter(({ userId }) => !userId).length;
  return { shiftCount: shifts.length, unassignedCount, totalHours: '7', totalCost: '140.00' };
}

function buildRoster(shifts: RosterShift[]): Omit<EventRoster, 'event'> {
  return { ...buildTotals(shifts), shifts };
}

function readShiftDetails({ state, body }: FakeRequest<ShiftDetailsRequest>): Partial<CostedShift> {
  const member = state.teamMembers.find(({ id }) => id === body.userId);
  return { userId: member?.id ?? null, userName: member?.name ?? null, duty: body.duty ?? '' };
}

export const staffingRoutes: FakeRoutes = {
  'GET /shifts': ({ state, query }): PaginatedShiftList =>
    buildPage(
      state.shifts.filter(({ userId }) => userId === query.userId).map(({ hourlyRate, cost, ...shift }) => shift),
      query,
    ),
  'GET /shifts/roster': ({ state, query }): PaginatedRosterShiftList => buildPage(state.shifts, query),
  'GET /shifts/roster-totals': ({ state }): RosterTotals => buildTotals(state.shifts),
  'GET /events/:id/roster': ({ state, id }): EventRoster => ({
    ...buildRoster(state.shifts.filter(({ event }) => event.id === id)),
    event: buildEventReference({ id }),
  }),
  'POST /shifts': (request: FakeRequest<ShiftCreationRequest>): Roster => {
    const shifts = Array.from({ length: request.body.count ?? 1 }, () => buildShift(readShiftDetails(request)));
    request.state.shifts.push(...shifts);
    return buildRoster(shifts);
  },
  'PUT /shifts/:id': (request: FakeRequest<ShiftDetailsRequest>): CostedShift =>
    Object.assign(findRow(request.state.shifts, request.id), readShiftDetails(request)),
  'DELETE /shifts/:id': ({ state, id }) => {
    state.shifts = state.shifts.filter((shift) => shift.id !== id);
  },
};
