import type {
  Location,
  LocationRequest,
  PaginatedPurchaseOrderSummaryList,
  PaginatedStockItemList,
  PaginatedStockMovementList,
  PurchaseOrder,
  PurchaseOrderSendRequest,
  Shortfall,
  ShortfallReport,
  StockCountRequest,
  StockIngredient,
  StockItem,
  StockMovement,
  StockSummary,
} from '@/api';

import { buildPage, createId, type FakeRequest, type FakeRoutes, findRow } from '../routing';

const FLOUR: StockIngredient = {
  id: 'flour',
  name: 'Flour',
  supplier: 'Liffey Provisions',
  unit: 'kg',
  unitCost: '2',
  packSize: '5',
};
const SALT: StockIngredient = { ...FLOUR, id: 'salt', name: 'Salt', packSize: null };
const LOCATION_FIELDS = { locationId: 'location-1', locationName: 'Main kitchen' };
const FLOUR_SHORTFALL: Shortfall = {
  ...FLOUR,
  requiredQty: '16',
  stockQty: '10',
  orderedQty: '2',
  shortQty: '4',
  events: [{ eventId: 'event-1', qty: '16' }],
};

export function buildPurchaseOrder(overrides: Partial<PurchaseOrder> = {}): PurchaseOrder {
  return {
    ...LOCATION_FIELDS,
    id: 'order-1',
    number: 'PO-0001',
    status: 'draft',
    supplier: FLOUR.supplier,
    supplierEmail: 'orders@liffey.example',
    note: '',
    deliveryState: null,
    deliveryError: '',
    createdAt: '2027-01-12T09:00:00Z',
    sentAt: null,
    receivedAt: null,
    lines: [
      { ingredient: FLOUR, qty: '5', orderedQty: null, unitPrice: '2', amount: '10.00' },
      { ingredient: SALT, qty: '1', orderedQty: null, unitPrice: '2', amount: '2.00' },
    ],
    total: '12.00',
    ...overrides,
  };
}

export function buildShortfallReport(overrides: Partial<ShortfallReport> = {}): ShortfallReport {
  return {
    events: [
      { id: 'event-1', title: 'Board lunch', status: 'confirmed', serviceAt: '2027-01-14T12:30:00Z', headcount: 30 },
    ],
    items: [FLOUR_SHORTFALL],
    unconvertedLines: [],
    isCoveredByDrafts: false,
    ...overrides,
  };
}

export function createInventoryState() {
  return {
    locations: [{ id: 'location-1', name: 'Main kitchen', address: '', isDefault: true }] as Location[],
    stockItems: [{ ...LOCATION_FIELDS, id: 'item-1', ingredient: FLOUR, qty: '10', value: '20.00' }] as StockItem[],
    stockMovements: [] as StockMovement[],
    shortfallReport: buildShortfallReport(),
    purchaseOrders: [] as PurchaseOrder[],
    builtOrderIds: [] as string[],
  };
}

const findOrder = ({ state, id }: FakeRequest): PurchaseOrder => findRow(state.purchaseOrders, id);
const findFlourItem = ({ state }: FakeRequest): StockItem => findRow(state.stockItems, 'item-1');

export const inventoryRoutes: FakeRoutes = {
  'GET /locations': ({ state }): Location[] => state.locations,
  'POST /locations': ({ state, body }: FakeRequest<LocationRequest>): Location => {
    const location = { id: createId(), address: '', isDefault: false, ...body };
    state.locations.push(location);
    return location;
  },
  'GET /locations/:id/shortfalls': ({ state }): ShortfallReport => state.shortfallReport,
  'GET /locations/:id/stock-summary': (): StockSummary => ({ value: '20.00', itemCount: 1, unpricedCount: 0 }),
  'POST /locations/:id/build-orders': ({ state }) => {
    state.purchaseOrders = [buildPurchaseOrder()];
    state.builtOrderIds = state.purchaseOrders.map(({ id }) => id);
    state.shortfallReport.isCoveredByDrafts = true;
  },
  'GET /stock-items': ({ state, query }): PaginatedStockItemList => buildPage(state.stockItems, query),
  'GET /stock-items/:id': ({ state, id }): StockItem => findRow(state.stockItems, id),
  'POST /stock-items/count': (request: FakeRequest<StockCountRequest>): StockItem =>
    Object.assign(findFlourItem(request), { qty: request.body.qty }),
  'POST /stock-items/waste': findFlourItem,
  'GET /stock-movements': ({ state, query }): PaginatedStockMovementList => buildPage(state.stockMovements, query),
  'GET /purchase-orders': ({ state, query }): PaginatedPurchaseOrderSummaryList =>
    buildPage(
      state.purchaseOrders
        .filter(({ status }) => status === (query.status ?? status))
        .map(({ lines, ...order }) => ({ ...order, hasBuiltLines: state.builtOrderIds.includes(order.id) })),
      query,
    ),
  'GET /purchase-orders/:id': findOrder,
  'PUT /purchase-orders/:id': findOrder,
  'POST /purchase-orders/:id/send': (request: FakeRequest<PurchaseOrderSendRequest>): PurchaseOrder =>
    Object.assign(findOrder(request), { deliveryState: 'sending', supplierEmail: request.body.recipient }),
  'POST /purchase-orders/:id/receive': (request): PurchaseOrder =>
    Object.assign(findOrder(request), { status: 'received' }),
};
