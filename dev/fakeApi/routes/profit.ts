import type {
  EventProfit,
  NewSupplyCostRequest,
  PatchedSupplyCostRequest,
  ProfitAndLoss,
  ProfitReport,
  SupplyCost,
} from '@/api';

import { createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

export function buildProfitAndLoss(overrides: Partial<ProfitAndLoss> = {}): ProfitAndLoss {
  return {
    revenue: '6960.00',
    food: '1790.40',
    labour: '1882.00',
    supplies: '660.00',
    profit: '2627.60',
    marginPercent: '37.8',
    foodPercent: '25.7',
    labourPercent: '27',
    suppliesPercent: '9.5',
    dishes: [{ recipeId: 'recipe-1', name: 'Short rib', portions: 120, cost: '1790.40', costPerPortion: '14.92' }],
    incompleteDishNames: [],
    ...overrides,
  };
}

export function buildEventProfit(overrides: Partial<EventProfit> = {}): EventProfit {
  return {
    status: 'draft',
    headcount: 120,
    pricePerHead: '58.00',
    actual: buildProfitAndLoss(),
    projected: buildProfitAndLoss(),
    chosenCount: 0,
    undecidedCount: 0,
    chargeCount: 0,
    creditedNet: '0.00',
    shiftCount: 13,
    shiftHours: '100',
    supplyCosts: [{ id: 'supply-cost-1', label: 'Linen', amount: '660.00' }],
    ...overrides,
  };
}

export function createProfitState() {
  return { eventProfit: buildEventProfit(), reportEventCount: 1 };
}

export const profitRoutes: FakeRoutes = {
  'GET /events/:id/profit': ({ state }): EventProfit => state.eventProfit,
  'GET /reports/profit': ({ state, query }): ProfitReport => {
    const figures = { ...buildProfitAndLoss(), eventCount: state.reportEventCount };
    return {
      total: figures,
      months: [{ month: query.startDate ?? '', figures }],
      packages: [{ id: 'package-1', name: 'Winter Table', figures }],
      incompleteDishNames: [],
    };
  },
  'POST /supply-costs': ({ state, body }: FakeRequest<NewSupplyCostRequest>): SupplyCost => {
    const supplyCost = { id: createId(), ...body };
    state.eventProfit.supplyCosts.push(supplyCost);
    return supplyCost;
  },
  'PATCH /supply-costs/:id': ({ state, id, body }: FakeRequest<PatchedSupplyCostRequest>): SupplyCost =>
    Object.assign(findRow(state.eventProfit.supplyCosts, id), body),
  'DELETE /supply-costs/:id': ({ state: { eventProfit }, id }) => {
    eventProfit.supplyCosts = eventProfit.supplyCosts.filter((supplyCost) => supplyCost.id !== id);
  },
};
