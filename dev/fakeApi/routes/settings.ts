import type {
  BankDetails,
  Business,
  DeviceSession,
  PaginatedDeviceSessionList,
  PatchedBankDetailsRequest,
  PatchedBusinessRequest,
  RegionOption,
  TaxProposal,
} from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes } from '../routing';

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: 'business',
    name: 'Harbour Kitchen',
    logo: null,
    contactEmail: 'hello@harbourkitchen.example',
    contactPhone: '',
    addressLine1: '1 Harbour Road',
    addressLine2: '',
    city: 'Dublin',
    region: '',
    postalCode: '',
    country: 'IE',
    timeZone: 'Europe/Dublin',
    locale: 'en',
    currency: 'EUR',
    isCurrencyLocked: false,
    taxLabel: 'VAT',
    registrationLabel: 'VAT No.',
    taxRegNo: 'IE6388047V',
    isTaxRegNoUnusual: false,
    reducedTaxRate: '9',
    standardTaxRate: '23',
    orderSlug: 'harbour-kitchen',
    depositPercent: '30',
    paymentTermDays: 14,
    hasPaymentMethod: true,
    contractTerms: '',
    defaultContractTerms: 'Either party may cancel in writing.',
    ...overrides,
  };
}

function buildDeviceSession(deviceName: string, isCurrent: boolean): DeviceSession {
  const refreshedAt = new Date().toISOString();
  return { id: createId(), deviceName, operatingSystem: 'Test OS 1', appVersion: '1.0.0', refreshedAt, isCurrent };
}

export function createSettingsState() {
  const bankDetails: BankDetails = {
    bankAccountName: 'Harbour Kitchen',
    bankAccountNumber: 'IE29AIBK93115212345678',
    bankCode: 'AIBKIE2D',
    paymentLinkUrl: '',
  };
  const deviceSessions = [buildDeviceSession('Test phone', true), buildDeviceSession('Kitchen tablet', false)];
  return { business: buildBusiness(), bankDetails, deviceSessions };
}

export const settingsRoutes: FakeRoutes = {
  'GET /business': ({ state }): Business => state.business,
  'PATCH /business': ({ state, body }: FakeRequest<PatchedBusinessRequest>): Business =>
    Object.assign(state.business, body),
  'GET /business/bank-details': ({ state }): BankDetails => state.bankDetails,
  'PATCH /business/bank-details': ({ state, body }: FakeRequest<PatchedBankDetailsRequest>): BankDetails =>
    Object.assign(state.bankDetails, body),
  'GET /business/export': () => 'archive',
  'GET /business/tax-proposal': (): TaxProposal => ({
    currency: 'EUR',
    taxLabel: 'USt',
    registrationLabel: 'USt-IdNr.',
    reducedTaxRate: '7',
    standardTaxRate: '19',
  }),
  'GET /countries': (): RegionOption[] => [
    { value: 'DE', label: 'Germany' },
    { value: 'IE', label: 'Ireland' },
  ],
  'GET /currencies': (): RegionOption[] => [{ value: 'EUR', label: 'Euro (EUR)' }],
  'GET /time-zones': (): RegionOption[] => [{ value: 'Europe/Dublin', label: 'Dublin (Ireland)' }],
  'GET /devices': ({ state }): PaginatedDeviceSessionList => buildPage(state.deviceSessions),
  'DELETE /devices/:id': ({ state, id }) => {
    state.deviceSessions = state.deviceSessions.filter((session) => session.id !== id);
  },
};
