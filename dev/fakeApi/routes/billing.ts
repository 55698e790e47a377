import type {
  BillingTotals,
  CreditNoteRequest,
  EventBilling,
  Invoice,
  InvoiceDetail,
  InvoiceOpeningRequest,
  PaginatedInvoiceSummaryList,
  PatchedInvoiceBuyerUpdateRequest,
  Payment,
  PaymentKindRequest,
  PaymentReceiptRequest,
  Receivables,
  Refund,
  RefundRequest,
  Settlement,
  TaxSummary,
} from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';
import { buildDocument } from './documents';

const AMOUNTS = { net: '2900.00', tax: '261.00', gross: '3161.00' };
const TOTALS: BillingTotals = { ...AMOUNTS, byRate: [{ ...AMOUNTS, taxRate: '9' }] };
const SETTLEMENT: Settlement = {
  creditedInvoices: [],
  keptTotals: TOTALS,
  refundAmount: '1727.00',
  manualRefundAmount: '1727.00',
  amountDue: '0.00',
};

export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  const address = { addressLine1: '', addressLine2: '', city: '', region: '', postalCode: '', country: 'IE' };
  return {
    id: createId(),
    eventId: 'event-1',
    eventTitle: 'Awards dinner',
    documentId: createId(),
    kind: 'final',
    status: 'draft',
    number: '',
    buyerName: 'Halden Labs',
    buyer: { ...address, name: 'Halden Labs', contactName: '', taxRegNo: '', reference: '', placeOfSupply: '' },
    sellerTaxRegNo: 'IE6388047V',
    issueDate: '2027-01-12',
    dueDate: '2027-01-26',
    totals: TOTALS,
    reducedTaxRate: '9',
    gross: TOTALS.gross,
    amountPaid: '0.00',
    amountDue: TOTALS.gross,
    creditReason: '',
    remindedAt: null,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: createId(),
    kind: 'deposit',
    status: 'paid',
    amount: '948.30',
    date: '2026-12-07',
    method: 'transfer',
    providerRef: '',
    refundableAmount: '948.30',
    refunds: [],
    ...overrides,
  };
}

export function buildEventBilling(overrides: Partial<EventBilling> = {}): Omit<EventBilling, 'invoices'> {
  return {
    total: TOTALS.gross,
    paid: '0.00',
    balance: TOTALS.gross,
    overpaidAmount: '0.00',
    paidPercent: '0',
    unpaidDepositAmount: '948.30',
    requestedAmount: '948.30',
    payerEmail: 'maeve@client.example',
    openRequest: null,
    payments: [],
    milestones: { contractSignedAt: null, depositRequestedAt: null, depositPaidOn: null, invoicedOn: null },
    availableActions: ['request_deposit', 'record_payment', 'invoice_event'],
    nextAction: 'request_deposit',
    ...overrides,
  };
}

export function createBillingState() {
  return { invoices: [] as Invoice[], eventBilling: buildEventBilling() };
}

function buildDetail(invoice: Invoice): InvoiceDetail {
  const corrections: InvoiceDetail['corrections'] = {
    creditedAmount: '0.00',
    creditableAmount: invoice.gross,
    canCredit: ['outstanding', 'overdue', 'paid'].includes(invoice.status),
    reissueKind: invoice.status === 'credited' ? 'final' : null,
    isOutdated: false,
    relatedInvoices: [],
  };
  return { invoice, corrections };
}

function createDraft(state: FakeRequest['state'], overrides: Partial<Invoice>): InvoiceDetail {
  const invoice = buildInvoice(overrides);
  state.invoices.unshift(invoice);
  state.documents.unshift(buildDocument({ id: invoice.documentId, eventId: invoice.eventId, kind: 'invoice' }));
  return buildDetail(invoice);
}

export const billingRoutes: FakeRoutes = {
  'GET /events/:id/billing': ({ state, id }): EventBilling => ({
    ...state.eventBilling,
    invoices: state.invoices.filter((invoice) => invoice.eventId === id),
  }),
  'POST /events/:id/invoices': ({ state, id, body }: FakeRequest<InvoiceOpeningRequest>) =>
    createDraft(state, { ...body, eventId: id }),
  'POST /events/:id/payment-requests': ({ state, body }: FakeRequest<PaymentKindRequest>): Payment => {
    state.eventBilling.openRequest = buildPayment({ ...body, status: 'pending', method: '' });
    return state.eventBilling.openRequest;
  },
  'DELETE /events/:id/payment-requests': ({ state }): void => {
    state.eventBilling.openRequest = null;
  },
  'POST /events/:id/payments': ({ state, body }: FakeRequest<PaymentReceiptRequest>): Payment => {
    const payment = buildPayment(body);
    state.eventBilling.payments.push(payment);
    return payment;
  },
  'POST /events/:id/settlement-preview': (): Settlement => SETTLEMENT,
  'POST /events/:id/settlement': (): Settlement => SETTLEMENT,
  'POST /payments/:id/refunds': ({ state, id, body }: FakeRequest<RefundRequest>): Refund => {
    const refund = { ...body, id: createId(), date: '2027-01-12' };
    findRow(state.eventBilling.payments, id).refunds.push(refund);
    return refund;
  },
  'GET /invoices': ({ state, query }): PaginatedInvoiceSummaryList =>
    buildPage(
      state.invoices.filter(({ status }) => (query.status ? status === query.status : status !== 'draft')),
      query,
    ),
  'GET /invoices/receivables': (): Receivables => ({
    outstandingAmount: '6161.00',
    outstandingCount: 2,
    overdueAmount: '3000.00',
    overdueCount: 1,
    paidAmount: '3322.00',
  }),
  'GET /invoices/:id': ({ state, id }) => buildDetail(findRow(state.invoices, id)),
  'DELETE /invoices/:id': ({ state, id }): void => {
    state.invoices = state.invoices.filter((invoice) => invoice.id !== id);
  },
  'PATCH /invoices/:id/buyer': ({ state, id, body }: FakeRequest<PatchedInvoiceBuyerUpdateRequest>) => {
    const invoice = findRow(state.invoices, id);
    const buyer = { ...invoice.buyer, ...body };
    return buildDetail(Object.assign(invoice, { buyer, buyerName: buyer.name }));
  },
  'POST /invoices/:id/credit-notes': ({ state, body }: FakeRequest<CreditNoteRequest>) =>
    createDraft(state, { kind: 'credit_note', creditReason: body.reason, amountDue: '0.00' }),
  'POST /invoices/:id/reminders': ({ state, id }) =>
    buildDetail(Object.assign(findRow(state.invoices, id), { remindedAt: new Date().toISOString() })),
  'GET /invoices/:id/ubl': () => '<Invoice/>',
  'GET /tax-summary': (): TaxSummary => ({ totals: TOTALS, isTaxDueOnReceipt: true }),
  'GET /tax-summary/csv': () => 'Date,Type',
};
