import type {
  AccountingConnection,
  AccountingMappingForm,
  AccountingMappingRequest,
  AccountingOverview,
  AccountingProvider,
  AccountingSync,
  PaginatedAccountingSyncList,
} from '@/api';

import { buildFieldError, buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

export function buildAccountingConnection(overrides: Partial<AccountingConnection> = {}): AccountingConnection {
  return {
    id: createId(),
    provider: 'xero',
    providerName: 'Xero',
    status: 'active',
    organisationId: 'books',
    organisationName: 'Demo Books',
    organisationOptions: [{ id: 'books', name: 'Demo Books' }],
    startDate: '2027-01-01',
    nextAttemptAt: null,
    ...overrides,
  };
}

export function buildAccountingSync(overrides: Partial<AccountingSync> = {}): AccountingSync {
  return {
    id: createId(),
    provider: 'xero',
    providerName: 'Xero',
    kind: 'invoice',
    status: 'synced',
    error: null,
    clientName: 'Corrib Architects',
    eventId: createId(),
    invoiceId: createId(),
    documentId: createId(),
    number: 'INV-2027-0001',
    date: '2027-01-05',
    amount: '1090.00',
    syncedAt: null,
    ...overrides,
  };
}

export function createAccountingState() {
  return {
    accountingProviders: [
      { id: 'quickbooks', name: 'QuickBooks Online', isConfigured: false },
      { id: 'xero', name: 'Xero', isConfigured: true },
    ] as AccountingProvider[],
    accountingConnection: null as AccountingConnection | null,
    accountingSyncs: [] as AccountingSync[],
    accountingMapping: {
      startDate: '2027-01-01',
      revenueAccountId: '200',
      paymentAccountId: 'bank',
      taxMappings: [{ taxRate: '9', taxCodeId: '' }],
    },
  };
}

function filterByStatus(syncs: AccountingSync[], status?: string): AccountingSync[] {
  return syncs.filter((sync) => !status || sync.status === status);
}

export const accountingRoutes: FakeRoutes = {
  'GET /accounting/connection': ({ state }): AccountingOverview => {
    const countSyncs = (status: string) => filterByStatus(state.accountingSyncs, status).length;
    return {
      providers: state.accountingProviders,
      connection: state.accountingConnection,
      counts: { queued: countSyncs('queued'), synced: countSyncs('synced'), failed: countSyncs('failed') },
    };
  },
  'DELETE /accounting/connection': ({ state }) => {
    state.accountingConnection = null;
  },
  'POST /accounting/authorizations': () => ({ url: 'https://provider.example/authorize' }),
  'GET /accounting/mapping': ({ state }): AccountingMappingForm => ({
    provider: 'xero',
    providerName: 'Xero',
    organisationName: 'Demo Books',
    revenueAccounts: [{ id: '200', name: '200 Sales' }],
    paymentAccounts: [{ id: 'bank', name: 'Current account' }],
    taxCodes: [{ id: 'TAX003', name: 'Second reduced rate', rate: '9' }],
    mapping: state.accountingMapping,
  }),
  'PUT /accounting/mapping': ({ state, body }: FakeRequest<AccountingMappingRequest>) => {
    if (!body.taxMappings[0]?.taxCodeId) {
      throw buildFieldError('taxMappings[0].taxCodeId', 'Choose one from the list.');
    }
    state.accountingMapping = body;
  },
  'GET /accounting/syncs': ({ state, query }): PaginatedAccountingSyncList =>
    buildPage(filterByStatus(state.accountingSyncs, query.status), query),
  'POST /accounting/syncs/:id/retry': ({ state, id }) => {
    Object.assign(findRow(state.accountingSyncs, id), { status: 'queued', error: null });
  },
  'GET /invoices/:id/accounting-syncs': ({ state, id }): AccountingSync[] =>
    state.accountingSyncs.filter((sync) => sync.invoiceId === id),
};
