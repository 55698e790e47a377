import type { BookingDetail } from '@/api';

import { buildPage, type FakeRoutes, findRow } from '../routing';
import { PRICE_TOTALS } from './requests';

export function buildBooking(overrides: Partial<BookingDetail> = {}): BookingDetail {
  return {
    id: 'request-1',
    number: 'R-1042',
    requestStatus: 'approved',
    declineReason: '',
    event: { id: 'event-1', status: 'completed' },
    title: 'Northquay Legal team lunch',
    endClient: 'Northquay Legal',
    serviceAt: '2025-02-05T12:30:00Z',
    headcount: 80,
    venue: 'Northquay House',
    dietary: '',
    packageName: 'Winter Table',
    pricePerHead: '58.00',
    totals: PRICE_TOTALS,
    dishNames: ['Cured salmon'],
    clientPageUrl: null,
    rsvpUrl: null,
    ...overrides,
  };
}

export function createBookerState() {
  return { bookings: [buildBooking()] };
}

export const bookerRoutes: FakeRoutes = {
  'GET /bookings': ({ state, query }) => buildPage(state.bookings, query),
  'GET /bookings/client-names': ({ state }) => state.bookings.map((booking) => booking.endClient),
  'GET /bookings/:id': ({ state, id }) => findRow(state.bookings, id),
};
