import { createFakeApi } from '@dev/fakeApi';
import { buildPurchaseOrder } from '@dev/fakeApi/routes/inventory';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { PurchaseOrderEditorScreen } from './PurchaseOrderEditorScreen';

it('saves the remaining line after the first is removed', async () => {
  const fakeApi = createFakeApi({ purchaseOrders: [buildPurchaseOrder()] });
  await renderScreen(PurchaseOrderEditorScreen, { params: { orderId: 'order-1' }, fakeApi });
  await pressButton('Remove Flour');
  await userEvent.paste(screen.getByLabelText('Quantity'), '3');
  await pressButton('Save');
  await screen.findByText('Previous screen');
  expect(fakeApi.getCalls('PUT /purchase-orders/:id')[0].body.lines).toEqual([
    { ingredientId: 'salt', unit: 'kg', qty: '3', unitPrice: '2' },
  ]);
});
