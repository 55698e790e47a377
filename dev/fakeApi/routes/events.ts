import type {
  CalendarDay,
  EventActivity,
  EventCancellationRequest,
  EventDetail,
  EventOutline,
  EventPricing,
  PatchedEventChangesRequest,
  PricedCharge,
  ServedDish,
  UpcomingTotals,
} from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

const SERVED_DISH: ServedDish = {
  recipeId: 'recipe-short-rib',
  name: 'Short rib',
  station: 'hot',
  dishId: 'dish-1',
  courseName: 'Main',
  isMealChoice: true,
  portionsOverride: null,
  portions: 120,
  chosenCount: 12,
  undecidedCount: 108,
};

export function buildEvent(overrides: Partial<EventDetail> = {}): EventDetail {
  return {
    id: createId(),
    title: 'Halden Labs awards dinner',
    status: 'draft',
    serviceAt: new Date().toISOString(),
    headcount: 120,
    venue: 'Cooper’s Hall',
    packageName: 'Winter Table',
    clientId: 'client-1',
    clientName: 'Halden Labs',
    locationId: 'location-1',
    locationName: 'Main kitchen',
    contactName: 'Maeve Doran',
    contactEmail: 'maeve@halden.example',
    contactPhone: '+353 20 912 0177',
    dietaryNotes: '',
    notes: '',
    cancelReason: '',
    hasAllergyAlert: false,
    dishes: [SERVED_DISH],
    pricePerHead: '58.00',
    revenue: '6960.00',
    marginPercent: '37.8',
    incompleteDishNames: [],
    nextStep: 'send_proposal',
    depositAmount: '2275.92',
    balanceDue: '7586.40',
    ...overrides,
  };
}

export function createEventsState() {
  return {
    events: [buildEvent({ id: 'event-1' })],
    eventActivities: [] as EventActivity[],
    eventCharges: [] as PricedCharge[],
    calendarDays: [] as CalendarDay[],
  };
}

function updateEvent({ state, id }: FakeRequest, changes: Partial<EventDetail>): EventOutline {
  return Object.assign(findRow(state.events, id), changes);
}

const echoBody = ({ id, body }: FakeRequest<object>) => ({ id: id || createId(), ...body });

export const eventsRoutes: FakeRoutes = {
  'GET /events': ({ state, query }) =>
    buildPage(
      state.events.filter(({ status }) => !query.status || status === query.status),
      query,
    ),
  'GET /events/calendar': ({ state }): CalendarDay[] => state.calendarDays,
  'GET /events/upcoming-totals': ({ state }): UpcomingTotals => ({
    eventCount: state.events.length,
    revenue: '6960.00',
    hasAnyEvent: state.events.length > 0,
  }),
  'GET /events/:id': ({ state, id }): EventDetail => findRow(state.events, id),
  'PATCH /events/:id': (request: FakeRequest<PatchedEventChangesRequest>) => updateEvent(request, request.body),
  'POST /events/:id/confirm': (request) => updateEvent(request, { status: 'confirmed', nextStep: 'send_invoice' }),
  'POST /events/:id/complete': (request) => updateEvent(request, { status: 'completed', nextStep: null }),
  'POST /events/:id/cancel': (request: FakeRequest<EventCancellationRequest>) =>
    updateEvent(request, { status: 'cancelled', cancelReason: request.body.reason, nextStep: null }),
  'GET /events/:id/pricing': ({ state }): EventPricing => ({
    packageNet: '6960.00',
    charges: state.eventCharges,
    net: '6960.00',
    taxes: [{ taxRate: '9', tax: '626.40' }],
    gross: '7586.40',
    taxRates: [
      { taxCategory: 'reduced', taxRate: '9' },
      { taxCategory: 'standard', taxRate: '23' },
      { taxCategory: 'zero', taxRate: '0' },
    ],
    hasReducedRate: true,
  }),
  'GET /event-activities': ({ state, query }) => buildPage(state.eventActivities, query),
  'POST /event-dishes': echoBody,
  'PATCH /event-dishes/:id': echoBody,
  'DELETE /event-dishes/:id': () => null,
  'POST /event-charges': echoBody,
  'PATCH /event-charges/:id': echoBody,
  'DELETE /event-charges/:id': () => null,
};
