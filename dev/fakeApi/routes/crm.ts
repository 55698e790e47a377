import type {
  Client,
  ClientMergeRequest,
  ClientRequest,
  ClientTotals,
  Lead,
  LeadRequest,
  PaginatedClientSummaryList,
  PaginatedLeadList,
  PatchedClientRequest,
  PatchedLeadRequest,
  PipelineSummary,
} from '@/api';
import { STAGES } from '@/features/crm/stages';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

const CONTACT = { contactName: 'Eoin Marsh', email: 'eoin@kestrel.example', phone: '', notes: '' };

export function buildLead(overrides: Partial<Lead> = {}): Lead {
  return {
    id: createId(),
    name: 'Product launch',
    ...CONTACT,
    stage: 'new',
    value: '2240.00',
    requestId: null,
    ...overrides,
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  const address = { addressLine1: '', addressLine2: '', city: '', region: '', postalCode: '', country: 'IE' };
  return {
    id: createId(),
    name: 'Kestrel Cycles',
    ...CONTACT,
    ...address,
    billingName: '',
    taxRegNo: '',
    language: 'en',
    ...overrides,
  };
}

export function createCrmState() {
  return { leads: [] as Lead[], clients: [] as Client[] };
}

export const crmRoutes: FakeRoutes = {
  'GET /leads': ({ state, query }): PaginatedLeadList =>
    buildPage(
      state.leads.filter((lead) => lead.stage === query.stage),
      query,
    ),
  'GET /leads/summary': ({ state }): PipelineSummary => ({
    stages: STAGES.map((stage) => ({
      stage,
      count: state.leads.filter((lead) => lead.stage === stage).length,
      value: '2240.00',
    })),
    openCount: state.leads.length,
    openValue: '2240.00',
  }),
  'POST /leads': ({ state, body }: FakeRequest<LeadRequest>): Lead => {
    const lead = buildLead(body);
    state.leads.push(lead);
    return lead;
  },
  'PATCH /leads/:id': ({ state, id, body }: FakeRequest<PatchedLeadRequest>): Lead =>
    Object.assign(findRow(state.leads, id), body),
  'DELETE /leads/:id': ({ state, id }) => {
    state.leads = state.leads.filter((lead) => lead.id !== id);
  },
  'GET /clients': ({ state, query }): PaginatedClientSummaryList =>
    buildPage(
      state.clients.map((client) => ({ ...client, eventCount: 1 })),
      query,
    ),
  'GET /clients/:id': ({ state, id }): Client => findRow(state.clients, id),
  'GET /clients/:id/totals': (): ClientTotals => ({ eventCount: 2, revenue: '9240.40', bookerNames: [] }),
  'POST /clients': ({ state, body }: FakeRequest<ClientRequest>): Client => {
    const client = buildClient(body);
    state.clients.push(client);
    return client;
  },
  'PATCH /clients/:id': ({ state, id, body }: FakeRequest<PatchedClientRequest>): Client =>
    Object.assign(findRow(state.clients, id), body),
  'DELETE /clients/:id': ({ state, id }) => {
    state.clients = state.clients.filter((client) => client.id !== id);
  },
  'POST /clients/:id/merge': ({ state, id, body }: FakeRequest<ClientMergeRequest>): Client => {
    state.clients = state.clients.filter((client) => client.id !== body.duplicateId);
    return findRow(state.clients, id);
  },
};
