import type {
  ApprovalResult,
  DeclineRequest,
  PackageOffer,
  Prefill,
  PriceTotals,
  QuoteRequestDetail,
  RequestOverview,
  RequestReceipt,
  RequestReview,
  SetupProgress,
} from '@/api';

import { buildPage, type FakeRequest, type FakeRoutes, findRow } from '../routing';

export const PRICE_TOTALS: PriceTotals = { net: '4640.00', tax: '417.60', gross: '5057.60' };

export function buildRequestReview(overrides: Partial<RequestReview> = {}): RequestReview {
  return {
    marginPercent: '38.3',
    hasCostHistory: true,
    isCostIncomplete: false,
    allergenMatches: [],
    sameDayEvents: [],
    dishes: [{ name: 'Cured salmon', isMealChoice: false, portions: 80, allergensVerified: true }],
    draftProfit: {
      revenue: '4640.00',
      food: '1184.00',
      labour: '1240.00',
      supplies: '440.00',
      profit: '1776.00',
      marginPercent: '38.3',
      foodPercent: '25.5',
      labourPercent: '26.7',
      suppliesPercent: '9.5',
      dishes: [],
      incompleteDishNames: [],
    },
    ...overrides,
  };
}

export function buildQuoteRequest(overrides: Partial<QuoteRequestDetail> = {}): QuoteRequestDetail {
  return {
    id: 'request-1',
    number: 'R-1042',
    status: 'pending',
    channel: 'order_link',
    createdAt: '2027-01-05T09:29:00Z',
    endClient: 'Corrib Architects',
    serviceAt: '2099-02-05T19:00:00Z',
    headcount: 80,
    packageName: 'Winter Table',
    pricePerHead: '58.00',
    revenue: '4640.00',
    venue: 'The Print Loft',
    dietary: '',
    contactName: 'Ciara Vale',
    contactEmail: 'ciara@corrib.example',
    contactPhone: '',
    declineReason: '',
    booker: null,
    eventId: null,
    sourceEventId: null,
    suggestedClient: null,
    review: buildRequestReview(),
    ...overrides,
  };
}

export function buildPackageOffer(overrides: Partial<PackageOffer['package']> = {}): PackageOffer {
  const dishes: PackageOffer['courses'][number]['dishes'] = [
    { id: 'salmon', name: 'Cured salmon', allergens: ['fish'], allergensVerified: true },
    { id: 'soup', name: 'Celeriac soup', allergens: [], allergensVerified: false },
  ];
  return {
    package: {
      id: 'package-1',
      name: 'Winter Table',
      description: '',
      icon: 'utensils',
      photo: null,
      pricePerHead: '58.00',
      minGuests: 40,
      published: true,
      ...overrides,
    },
    courses: [{ name: 'Starter', isMealChoice: false, selectionCount: 1, dishes }],
  };
}

export function buildPrefill(overrides: Partial<Prefill> = {}): Prefill {
  const offer = buildPackageOffer();
  return {
    package: offer.package,
    pricePerHead: '58.00',
    courses: offer.courses.map((course) => ({ ...course, recipeIds: ['salmon'] })),
    date: null,
    serviceTime: '19:00',
    headcount: 80,
    dietary: '',
    endClient: 'Corrib Architects',
    venue: 'The Print Loft',
    contactName: '',
    contactEmail: '',
    contactPhone: '',
    language: 'en',
    previousPricePerHead: null,
    unavailablePackageName: '',
    unavailableDishNames: [],
    ...overrides,
  };
}

export function createRequestsState() {
  const setupProgress: SetupProgress = {
    hasIngredient: true,
    hasRecipe: true,
    hasPublishedPackage: true,
    draftPackageId: null,
  };
  return {
    quoteRequests: [buildQuoteRequest()],
    packageOffers: [buildPackageOffer()],
    prefill: buildPrefill(),
    setupProgress,
  };
}

function listByStatus({ state }: FakeRequest, status?: string): QuoteRequestDetail[] {
  return state.quoteRequests.filter((request) => !status || request.status === status);
}

export const requestsRoutes: FakeRoutes = {
  'GET /requests': (request) => buildPage(listByStatus(request, request.query.status), request.query),
  'GET /requests/overview': (request): RequestOverview => ({
    pendingCount: listByStatus(request, 'pending').length,
    approvedCount: listByStatus(request, 'approved').length,
    declinedCount: listByStatus(request, 'declined').length,
    pendingValue: '9884.00',
  }),
  'GET /requests/setup-progress': ({ state }) => state.setupProgress,
  'GET /requests/:id': ({ state, id }) => findRow(state.quoteRequests, id),
  'POST /requests': (): RequestReceipt => ({ id: 'request-2', number: 'R-1043', status: 'pending' }),
  'PATCH /requests/:id': ({ state, id }): RequestReceipt => findRow(state.quoteRequests, id),
  'POST /requests/:id/approve': ({ state, id }): ApprovalResult =>
    Object.assign(findRow(state.quoteRequests, id), { status: 'approved', eventId: 'event-1' }),
  'POST /requests/:id/decline': ({ state, id, body }: FakeRequest<DeclineRequest>): RequestReceipt =>
    Object.assign(findRow(state.quoteRequests, id), { status: 'declined', declineReason: body.reason }),
  'GET /questionnaire/packages': ({ state, query }) => buildPage(state.packageOffers, query),
  'POST /questionnaire/answers-preview': ({ state }) => state.prefill,
  'POST /questionnaire/total-preview': () => PRICE_TOTALS,
};
