import { createFakeApi } from '@dev/fakeApi';
import { buildPurchaseOrder } from '@dev/fakeApi/routes/inventory';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';

import { PurchaseOrderScreen } from './PurchaseOrderScreen';

it('shows why a send failed and allows another', async () => {
  const order = buildPurchaseOrder({ deliveryState: 'failed', deliveryError: 'The mail server refused the email.' });
  await renderScreen(PurchaseOrderScreen, {
    params: { orderId: order.id },
    fakeApi: createFakeApi({ purchaseOrders: [order] }),
  });
  expect(await screen.findByText(/The mail server refused the email/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send order' })).toBeEnabled();
});
