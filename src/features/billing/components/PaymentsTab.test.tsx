import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildEventBilling, buildPayment } from '@dev/fakeApi/routes/billing';
import { buildBusiness } from '@dev/fakeApi/routes/settings';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { PaymentsTab } from './PaymentsTab';

const EventPayments = () => <PaymentsTab eventId="event-1" />;

async function renderTab(billingFields = {}) {
  const fakeApi = createFakeApi({ eventBilling: buildEventBilling(billingFields) });
  await renderScreen(EventPayments, { fakeApi });
  return fakeApi;
}

it('disables the deposit request until the contract is signed', async () => {
  await renderTab({ availableActions: ['record_payment'] });
  expect(await screen.findByRole('button', { name: 'Request deposit' })).toBeDisabled();
});

it('shows the deposit before it is requested', async () => {
  await renderTab({ unpaidDepositAmount: '250.00' });
  expect(await screen.findByText('€250.00')).toBeOnTheScreen();
});

it('lists a confirmed deposit request as pending', async () => {
  await renderTab();
  await pressButton('Request deposit');
  await pressButton('Send request');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('records the requested amount by default', async () => {
  const fakeApi = await renderTab({
    nextAction: 'record_payment',
    openRequest: buildPayment({ status: 'pending', method: '' }),
  });
  await pressButton('Record payment');
  await pressButton('Save');
  await screen.findByText('Payment recorded');
  expect(fakeApi.state.eventBilling.payments).toMatchObject([{ amount: '948.30', method: 'transfer' }]);
});

it('shows a refused amount at its field', async () => {
  const fakeApi = await renderTab({ nextAction: 'record_payment' });
  fakeApi.failNextCall('POST /events/:id/payments', buildFieldError('amount', 'Too much.'));
  await pressButton('Record payment');
  await pressButton('Save');
  expect(await screen.findByText('Too much.')).toBeOnTheScreen();
});

it('lists a refund below its payment', async () => {
  await renderTab({ payments: [buildPayment()] });
  await pressButton(/Bank transfer/);
  await pressButton('Refund this payment');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '48.30');
  await pressButton('Confirm refund');
  expect(await screen.findByText('−€48.30')).toBeOnTheScreen();
});

it('previews the refund of a cancellation', async () => {
  await renderTab({ nextAction: 'settle_cancellation', availableActions: ['settle_cancellation'] });
  await pressButton('Settle cancellation');
  expect(await screen.findByText('€1,727.00')).toBeOnTheScreen();
});

it.each([
  [{ hasPaymentMethod: false }, /No bank details yet/, 'PaymentSettings'],
  [{ addressLine1: '' }, /No business address yet/, 'BusinessProfile'],
])('links a business with %j to its settings', async (businessFields, buttonName, expectedRoute) => {
  const fakeApi = createFakeApi({ business: buildBusiness(businessFields) });
  const { onNavigate } = await renderScreen(EventPayments, { fakeApi });
  await pressButton(buttonName);
  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
});
