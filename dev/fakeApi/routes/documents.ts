import type {
  ClientLink,
  DocumentDetail,
  DocumentKindRequest,
  DocumentNoteRequest,
  DocumentPages,
  DocumentSendRequest,
  DocumentSummary,
  InPersonSignatureRequest,
} from '@/api';

import { createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

export function buildDocument(overrides: Partial<DocumentDetail> = {}): DocumentDetail {
  return {
    id: createId(),
    eventId: 'event-1',
    eventTitle: 'Awards dinner',
    kind: 'proposal',
    version: 1,
    title: '',
    status: 'draft',
    deliveryState: null,
    deliveryError: '',
    recipients: [{ email: 'maeve@client.example', name: 'Maeve Doran' }],
    recipientCount: 0,
    sentAt: null,
    viewedAt: null,
    signedAt: null,
    signerName: null,
    note: '',
    contentVersion: 'content-1',
    isFrozen: false,
    isReleased: false,
    isEventOpen: true,
    isLatest: true,
    isOutdated: false,
    totals: { net: '2900.00', byRate: [{ taxRate: '9', tax: '261.00', isReduced: true }], gross: '3161.00' },
    ...overrides,
  };
}

export const SENT_DOCUMENT_FIELDS = {
  status: 'sent',
  deliveryState: null,
  sentAt: '2026-12-02T10:00:00Z',
  recipientCount: 1,
  isFrozen: true,
  isReleased: true,
} satisfies Partial<DocumentDetail>;

export function createDocumentsState() {
  return { documents: [] as DocumentDetail[], clientPageUrl: 'https://tureen.example/client/first-token' };
}

export const documentsRoutes: FakeRoutes = {
  'GET /events/:id/documents': ({ state, id }): DocumentSummary[] =>
    state.documents.filter((document) => document.eventId === id),
  'POST /events/:id/documents': ({ state, id, body }: FakeRequest<DocumentKindRequest>): DocumentSummary => {
    const draft = buildDocument({ eventId: id, kind: body.kind });
    state.documents.unshift(draft);
    return draft;
  },
  'GET /events/:id/client-link': ({ state }): ClientLink => ({ url: state.clientPageUrl }),
  'POST /events/:id/client-link': ({ state }): ClientLink => {
    state.clientPageUrl = `https://tureen.example/client/${createId()}`;
    return { url: state.clientPageUrl };
  },
  'GET /documents/:id': ({ state, id }): DocumentDetail => findRow(state.documents, id),
  'DELETE /documents/:id': ({ state, id }): void => {
    state.documents = state.documents.filter((document) => document.id !== id);
  },
  'GET /documents/:id/pages': ({ id }): DocumentPages => ({
    title: 'Proposal',
    fileName: 'proposal.pdf',
    pageUrls: [`/documents/${id}/pages/0`, `/documents/${id}/pages/1`],
  }),
  'PUT /documents/:id/note': ({ state, id, body }: FakeRequest<DocumentNoteRequest>): DocumentDetail =>
    Object.assign(findRow(state.documents, id), body),
  'POST /documents/:id/revise': ({ state, id }): DocumentDetail => {
    const { eventId, kind, version } = findRow(state.documents, id);
    const draft = buildDocument({ eventId, kind, version: version + 1 });
    state.documents.unshift(draft);
    return draft;
  },
  'POST /documents/:id/send': ({ state, id, body }: FakeRequest<DocumentSendRequest>): DocumentDetail =>
    Object.assign(findRow(state.documents, id), SENT_DOCUMENT_FIELDS, { recipientCount: body.recipients.length }),
  'POST /documents/:id/sign': ({ state, id, body }: FakeRequest<InPersonSignatureRequest>): DocumentDetail =>
    Object.assign(findRow(state.documents, id), {
      ...SENT_DOCUMENT_FIELDS,
      status: 'signed',
      signerName: body.signerName,
      signedAt: new Date().toISOString(),
    }),
};
