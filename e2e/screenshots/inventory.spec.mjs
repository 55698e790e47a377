import { captureScreen, LIST_STATES } from './capture.mjs';

async function openSection(app, section) {
  await app.navigate('Stock');
  await app.press(app.t(`inventory.sections.${section}`), 'tab');
}

async function openOrder(app, { api }, status, routeName = 'PurchaseOrder') {
  const { results } = await api.get(`/purchase-orders?status=${status}`);
  await app.navigate(routeName, { orderId: results[0].id });
}

async function openStockItem(app, { api }) {
  const [location] = await api.get('/locations');
  const { results } = await api.get(`/stock-items?search=Carrots&locationId=${location.id}`);
  await app.navigate('StockItem', { itemId: results[0].id });
}

async function openLocations(app) {
  await app.navigate('Stock');
  await app.press(/Main kitchen\W*$/);
}

for (const section of ['shortfalls', 'stock', 'orders']) {
  const states = section === 'shortfalls' ? LIST_STATES : ['loaded', 'empty'];
  captureScreen(`inventory/${section}`, { states, open: (app) => openSection(app, section) });
}

for (const status of ['sent', 'received']) {
  captureScreen(`inventory/order-${status}`, { open: (app, session) => openOrder(app, session, status) });
}

captureScreen('inventory/order-editor', {
  open: (app, session) => openOrder(app, session, 'draft', 'PurchaseOrderEditor'),
});
captureScreen('inventory/receive', { open: (app, session) => openOrder(app, session, 'sent', 'ReceiveOrder') });
captureScreen('inventory/stock-item', { open: openStockItem });
captureScreen('inventory/locations', { open: openLocations });

captureScreen('inventory/location-form', {
  async open(app) {
    await openLocations(app);
    await app.press(/Docklands store/);
  },
});

captureScreen('inventory/shortfall-events', {
  async open(app) {
    await app.navigate('Stock');
    await app.press(/^Butter/);
  },
});

captureScreen('inventory/choose-events', {
  async open(app) {
    await app.navigate('Stock');
    await app.press(/^\p{Nd}+ \p{L}+$/u);
  },
});

captureScreen('inventory/send-order', {
  async open(app, session) {
    await openOrder(app, session, 'draft');
    await app.press(app.t('inventory.order.send'));
  },
});

captureScreen('inventory/transfer', {
  async open(app, session) {
    await openStockItem(app, session);
    await app.press(app.t('inventory.stock.actions.transfer'));
  },
});
