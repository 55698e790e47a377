import { createFakeApi } from '@dev/fakeApi';
import { buildPurchaseOrder, buildShortfallReport } from '@dev/fakeApi/routes/inventory';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { StockScreen } from './StockScreen';

it('builds a draft and sends it to the remembered address', async () => {
  const { fakeApi, onNavigate } = await renderScreen(StockScreen);
  await pressButton('Build orders');
  await pressButton('Send order');
  await pressButton('Send');
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('PurchaseOrder', { orderId: 'order-1' }));
  expect(fakeApi.getCalls('POST /purchase-orders/:id/send')[0].body.recipient).toBe('orders@liffey.example');
});

it('does not describe a manual draft as built from shortfalls', async () => {
  await renderScreen(StockScreen, { fakeApi: createFakeApi({ purchaseOrders: [buildPurchaseOrder()] }) });
  expect(await screen.findByText('Entered by hand')).toBeOnTheScreen();
  expect(screen.queryByText('Built from shortfalls')).toBeNull();
});

it('shows a shortfall of under a kilogram in grams', async () => {
  const shortfallReport = buildShortfallReport();
  shortfallReport.items = [{ ...shortfallReport.items[0], requiredQty: '0.044', stockQty: '0.042', shortQty: '0.002' }];
  await renderScreen(StockScreen, { fakeApi: createFakeApi({ shortfallReport }) });
  expect(await screen.findByText('Short 2 g')).toBeOnTheScreen();
  expect(screen.getByText('Have 42 of 44 g')).toBeOnTheScreen();
});

it('shows the quantity that each event needs', async () => {
  await renderScreen(StockScreen);
  await userEvent.press(await screen.findByText('Short 4 kg'));
  await screen.findByText('To buy');
  expect(screen.root).toHaveTextContent(/Board lunch · [\w ,]+16 kg/);
});

it('does not report that nothing is short while a line cannot be converted', async () => {
  const line = {
    ingredientName: 'Lemons',
    recipeId: 'recipe-1',
    recipeName: 'Tart',
    qty: '6',
    unit: 'each',
    eventIds: [],
  };
  const shortfallReport = buildShortfallReport({ items: [], unconvertedLines: [line], isCoveredByDrafts: true });
  await renderScreen(StockScreen, { fakeApi: createFakeApi({ shortfallReport }) });
  expect(await screen.findByText('Lemons')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing is short')).toBeNull();
});

it('adds a location', async () => {
  await renderScreen(StockScreen);
  await pressButton(/^Location/);
  await pressButton('Add a location');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Van');
  await pressButton('Save');
  expect(await screen.findByRole('radio', { name: 'Van' })).toBeOnTheScreen();
});
