import { createFakeApi } from '@dev/fakeApi';
import { buildPurchaseOrder } from '@dev/fakeApi/routes/inventory';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { ReceiveOrderScreen } from './ReceiveOrderScreen';

async function submitReceipt(label, value) {
  const fakeApi = createFakeApi({ purchaseOrders: [buildPurchaseOrder({ status: 'sent' })] });
  await renderScreen(ReceiveOrderScreen, { params: { orderId: 'order-1' }, fakeApi });
  await userEvent.paste((await screen.findAllByLabelText(label))[0], value);
  await pressButton('Add to stock');
  return fakeApi;
}

async function waitForReceipt(fakeApi) {
  await screen.findByText('Previous screen');
  return fakeApi.getCalls('POST /purchase-orders/:id/receive')[0].body;
}

it('receives a short delivery without asking about prices', async () => {
  const receipt = await waitForReceipt(await submitReceipt('Quantity', '3'));
  expect(receipt).toMatchObject({ lines: [{ qty: '3' }, { qty: '1' }], shouldUpdatePrices: false });
});

it.each([
  ['Update prices', true],
  ['Keep old prices', false],
])('sends a changed price with the answer %s', async (answer, shouldUpdatePrices) => {
  const fakeApi = await submitReceipt('Price', '2.2');
  await pressButton(answer);
  expect(await waitForReceipt(fakeApi)).toMatchObject({ lines: [{ unitPrice: '2.2' }, {}], shouldUpdatePrices });
});
